import type { BrandCategory } from './types';

export const CARRIERS: BrandCategory = {
  keywords: `address colis customs deliveries delivery entrega envio fee livraison package
    packages pacco paket pakket paquete parcel parcels post postal redeliver
    redelivery reschedule sendung shipment shipping spedizione status suivi trace
    track tracking zoll zustellung`,
  brands: [
    { title: 'An Post', names: 'anpost', domains: 'anpost.com anpost.ie' },
    { title: 'Aramex', names: 'aramex', domains: 'aramex.com aramex.net' },
    { title: 'Australia Post', names: 'auspost australiapost', domains: 'auspost.com.au auspost' },
    { title: 'bpost', names: 'bpost', domains: 'bpost.be bpost.cloud' },
    {
      title: 'Canada Post',
      names: 'canadapost postescanada',
      domains: 'canadapost-postescanada.ca canadapost.ca postescanada.ca',
    },
    { title: 'Chronopost', names: 'chronopost', domains: 'chronopost.fr chronopost.com' },
    { title: 'Correios', ambiguousNames: 'correios', domains: 'correios.com.br' },
    {
      title: 'Correos',
      ambiguousNames: 'correos',
      domains: 'correos.es correos.com correosexpress.com',
    },
    { title: 'CTT', ambiguousNames: 'ctt', domains: 'ctt.pt' },
    { title: 'Deutsche Post', names: 'deutschepost', domains: 'deutschepost.de deutschepost.com' },
    {
      title: 'DHL',
      names: 'dhl',
      domains: `dhl.com dhl.de dhl dhl24.com.pl dhlecommerce.nl dhlexpress.nl dhlparcel.com
        dhlparcel.nl dhl-news.com dpdhl.com`,
    },
    {
      title: 'DPD',
      ambiguousNames: 'dpd',
      domains: 'dpd.com dpd.co.uk dpd.de dpdgroup.com dpdlocal.co.uk',
    },
    { title: 'Emirates Post', names: 'emiratespost', domains: 'emiratespost.ae' },
    { title: 'Evri', names: 'evri', domains: 'evri.com' },
    { title: 'FedEx', names: 'fedex', domains: 'fedex.com fedex' },
    { title: 'GLS', ambiguousNames: 'gls', domains: 'gls-group.com gls-group.eu gls-pakete.de' },
    {
      title: 'Hermes',
      names: 'myhermes',
      ambiguousNames: 'hermes',
      domains: 'myhermes.de hermesworld.com',
    },
    { title: 'India Post', names: 'indiapost', domains: 'indiapost.gov.in' },
    { title: 'InPost', names: 'inpost', domains: 'inpost.pl inpost.eu' },
    { title: 'Japan Post', names: 'japanpost', domains: 'japanpost.jp' },
    {
      title: 'La Poste',
      names: 'laposte colissimo',
      domains: 'laposte.fr laposte.net colissimo.fr',
    },
    { title: 'Mondial Relay', names: 'mondialrelay', domains: 'mondialrelay.fr mondialrelay.com' },
    { title: 'NZ Post', names: 'nzpost', domains: 'nzpost.co.nz' },
    { title: 'Parcelforce', names: 'parcelforce', domains: 'parcelforce.com parcelforce.net' },
    { title: 'Poczta Polska', names: 'pocztapolska', domains: 'poczta-polska.pl' },
    {
      title: 'Poste Italiane',
      names: 'posteitaliane postepay',
      ambiguousNames: 'poste',
      domains: 'poste.it posteitaliane.it postepay.it',
    },
    { title: 'PostNL', names: 'postnl', domains: 'postnl.nl postnl.post' },
    { title: 'PostNord', names: 'postnord', domains: 'postnord.com postnord.se' },
    { title: 'Purolator', names: 'purolator', domains: 'purolator.com' },
    {
      title: 'Royal Mail',
      names: 'royalmail',
      domains: 'royalmail.com royalmailgroup.com ryml.me',
    },
    { title: 'Sagawa Express', ambiguousNames: 'sagawa', domains: 'sagawa-exp.co.jp' },
    { title: 'SF Express', names: 'sfexpress', domains: 'sf-express.com' },
    { title: 'SingPost', names: 'singpost', domains: 'singpost.com' },
    { title: 'Swiss Post', names: 'swisspost', domains: 'post.ch swisspost.ch swisspost.com' },
    { title: 'UPS', ambiguousNames: 'ups', domains: 'ups.com ups' },
    { title: 'USPS', names: 'usps', domains: 'usps.com usps.gov uspspostalone.com' },
    { title: 'Yamato Transport', names: 'kuronekoyamato', domains: 'kuronekoyamato.co.jp' },
  ],
};
