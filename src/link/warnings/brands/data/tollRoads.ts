import type { BrandCategory } from './types';

export const TOLL_ROADS: BrandCategory = {
  keywords: 'invoice peage toll tolls unpaid',
  brands: [
    { title: '407 ETR', names: '407etr', domains: '407etr.com' },
    { title: 'ASFINAG', names: 'asfinag', domains: 'asfinag.at' },
    { title: 'Autostrade per l’Italia', ambiguousNames: 'autostrade', domains: 'autostrade.it' },
    {
      title: 'E-ZPass',
      names: 'ezpass ezpassny ezpassnj',
      domains: `e-zpassny.com e-zpassiag.com ezpassnj.com ezpassva.com ezpassnh.com
        driveezmd.com ezdrivema.com`,
    },
    { title: 'eFlow', ambiguousNames: 'eflow', domains: 'eflow.ie' },
    {
      title: 'FasTrak',
      names: 'bayareafastrak',
      ambiguousNames: 'fastrak',
      domains: 'bayareafastrak.org fastrak.org',
    },
    {
      title: 'Illinois Tollway',
      names: 'illinoistollway getipass',
      domains: 'illinoistollway.com getipass.com',
    },
    { title: 'Linkt', names: 'linkt', domains: 'linkt.com.au' },
    { title: 'Peach Pass', names: 'peachpass', domains: 'peachpass.com mypeachpass.com' },
    { title: 'Salik', ambiguousNames: 'salik', domains: 'salik.ae' },
    { title: 'SunPass', names: 'sunpass', domains: 'sunpass.com' },
    { title: 'Telepass', names: 'telepass', domains: 'telepass.com' },
    { title: 'The Toll Roads', names: 'thetollroads', domains: 'thetollroads.com' },
    { title: 'TxTag', names: 'txtag', domains: 'txtag.org' },
    { title: 'Ulys', ambiguousNames: 'ulys', domains: 'ulys.com vinci-autoroutes.com' },
  ],
};
