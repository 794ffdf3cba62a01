import type { BrandCategory } from './types';

export const TELECOMS: BrandCategory = {
  keywords: 'bill bills facture fattura rechnung reward rewards webmail',
  brands: [
    { title: 'Airtel', names: 'airtel', domains: 'airtel.in airtel.com airtel.africa' },
    { title: 'AT&T', ambiguousNames: 'att', domains: 'att.com att.net' },
    { title: 'Bouygues Telecom', names: 'bouyguestelecom', domains: 'bouyguestelecom.fr' },
    { title: 'BT', names: 'btinternet', ambiguousNames: 'bt', domains: 'bt.com btinternet.com' },
    {
      title: 'Docomo',
      names: 'docomo nttdocomo',
      domains: 'docomo.ne.jp nttdocomo.co.jp nttdocomo.com',
    },
    { title: 'EE', ambiguousNames: 'ee', domains: 'ee.co.uk' },
    { title: 'Etisalat', names: 'etisalat', domains: 'etisalat.ae etisalat.com' },
    { title: 'KPN', ambiguousNames: 'kpn', domains: 'kpn.com' },
    { title: 'Movistar', names: 'movistar', domains: 'movistar.es movistar.com movistar.co' },
    { title: 'O2', ambiguousNames: 'o2', domains: 'o2.co.uk o2online.de' },
    { title: 'Optus', names: 'optus', domains: 'optus.com.au' },
    { title: 'Orange', ambiguousNames: 'orange', domains: 'orange.fr orange.com' },
    { title: 'SFR', ambiguousNames: 'sfr', domains: 'sfr.fr' },
    { title: 'Singtel', names: 'singtel', domains: 'singtel.com' },
    { title: 'SoftBank', names: 'softbank', domains: 'softbank.jp softbank' },
    { title: 'Swisscom', names: 'swisscom', domains: 'swisscom.ch swisscom.com' },
    { title: 'T-Mobile', names: 'tmobile', domains: 't-mobile.com tmobile.com' },
    { title: 'Telekom', ambiguousNames: 'telekom', domains: 'telekom.de telekom.com t-online.de' },
    { title: 'Telstra', names: 'telstra', domains: 'telstra.com.au telstra.com' },
    {
      title: 'Verizon',
      names: 'verizon verizonwireless',
      domains: 'verizon.com verizon.net verizonwireless.com vzw.com',
    },
    { title: 'Virgin Media', names: 'virginmedia', domains: 'virginmedia.com' },
    {
      title: 'Vodafone',
      names: 'vodafone',
      domains: 'vodafone.com vodafone.co.uk vodafone.de vodafonemail.de',
    },
    { title: 'Xfinity', names: 'xfinity comcast', domains: 'xfinity.com comcast.com comcast.net' },
  ],
};
