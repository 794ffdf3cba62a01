import type { BrandCategory } from './types';

export const GOVERNMENT_SERVICES: BrandCategory = {
  keywords: `amende amendes erstattung gov penalty rebate reembolso refund refunds
    remboursement rimborso steuer teruggave`,
  brands: [
    {
      title: 'Agencia Tributaria',
      names: 'agenciatributaria',
      ambiguousNames: 'aeat',
      domains: 'agenciatributaria.gob.es agenciatributaria.es aeat.es',
    },
    { title: 'Agenzia delle Entrate', names: 'agenziaentrate', domains: 'agenziaentrate.gov.it' },
    { title: 'Ameli', ambiguousNames: 'ameli', domains: 'ameli.fr' },
    { title: 'ANTAI', ambiguousNames: 'antai', domains: 'antai.gouv.fr' },
    { title: 'Australian Taxation Office', ambiguousNames: 'ato', domains: 'ato.gov.au' },
    { title: 'Belastingdienst', names: 'belastingdienst', domains: 'belastingdienst.nl' },
    {
      title: 'Canada Revenue Agency',
      names: 'craarc',
      ambiguousNames: 'cra',
      domains: 'canada.ca cra-arc.gc.ca',
    },
    {
      title: 'Centrelink',
      names: 'centrelink',
      domains: 'servicesaustralia.gov.au centrelink.gov.au',
    },
    { title: 'DigiD', names: 'digid', domains: 'digid.nl' },
    { title: 'DVLA', names: 'dvla', domains: 'dvla.gov.uk' },
    { title: 'ELSTER', ambiguousNames: 'elster', domains: 'elster.de' },
    { title: 'Gosuslugi', names: 'gosuslugi', domains: 'gosuslugi.ru' },
    { title: 'GOV.UK', names: 'govuk', domains: 'gov.uk' },
    { title: 'HMRC', names: 'hmrc', domains: 'hmrc.gov.uk' },
    {
      title: 'impots.gouv.fr',
      names: 'impotsgouv',
      ambiguousNames: 'impots impôts',
      domains: 'impots.gouv.fr',
    },
    { title: 'INPS', ambiguousNames: 'inps', domains: 'inps.it' },
    { title: 'IRS', ambiguousNames: 'irs', domains: 'irs.gov' },
    { title: 'myGov', ambiguousNames: 'mygov', domains: 'my.gov.au' },
    { title: 'NHS', ambiguousNames: 'nhs', domains: 'nhs.uk nhs.net' },
    { title: 'Receita Federal', names: 'receitafederal', domains: 'receita.fazenda.gov.br' },
    { title: 'Singpass', names: 'singpass', domains: 'singpass.gov.sg' },
    { title: 'Skatteverket', names: 'skatteverket', domains: 'skatteverket.se' },
    { title: 'Social Security', ambiguousNames: 'ssa', domains: 'ssa.gov' },
    { title: 'TV Licensing', names: 'tvlicensing', domains: 'tvlicensing.co.uk' },
  ],
};
