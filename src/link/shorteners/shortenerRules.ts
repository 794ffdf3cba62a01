import type { WordList } from '../tables/wordList';

type ShortenerRule = {
  hosts: WordList;
  /** True if the service may answer HEAD differently from the GET that a browser sends. */
  requiresGet?: true;
};

type WarningPageRule = { hosts: WordList; path: RegExp };

export const SHORTENER_RULES: ShortenerRule[] = [
  // Bitly and brand domains that it serves. Only GET is redirected to the warning page.
  {
    hosts: `bit.ly bitly.com bitly.is j.mp amzn.to ebay.to etsy.me spoti.fi nyti.ms wapo.st cnn.it
      bbc.in reut.rs bloom.bg on.wsj.com on.ft.com econ.st n.pr cbsn.ws nbcnews.to abcn.ws fxn.ws
      cnb.cx lat.ms politi.co ti.me tcrn.ch engt.co es.pn adobe.ly intel.ly ibm.co red.ht`,
    requiresGet: true,
  },

  // Public services
  {
    hosts: `tinyurl.com tiny.one is.gd v.gd ow.ly buff.ly cutt.ly rb.gy rebrand.ly t.ly tiny.cc
      shorturl.at short.gy s.id bl.ink dub.sh kutt.it da.gd shorturl.gg shrtco.de snip.ly soo.gd
      x.gd tny.im lnk.to geni.us dlvr.it ift.tt trib.al hubs.ly hubs.la hubs.li eepurl.com conta.cc
      qrco.de q-r.to l.ead.me adf.ly ouo.io shorte.st bit.do urlz.fr t1p.de kurzelinks.de
      clck.ru vk.cc goo.su u.to surl.li reurl.cc pse.is lihi.cc lihi1.com ppt.cc t.cn url.cn dwz.cn
      han.gl vo.la me2.do buly.kr encurtador.com.br abre.ai acortar.link`,
  },

  // Deep-link services, which give each app a subdomain
  { hosts: '*.app.link *.page.link *.onelink.me *.smart.link *.sng.link' },

  // Social networks and messaging
  {
    hosts: `t.co lnkd.in fb.me fb.watch m.me wa.me ig.me instagr.am redd.it pin.it tmblr.co wp.me
      vm.tiktok.com vt.tiktok.com t.snapchat.com discord.gg flip.it flic.kr lin.ee naver.me kko.to
      xhslink.com v.douyin.com v.kuaishou.com`,
  },

  // Video, music and news
  {
    hosts: `youtu.be dai.ly b23.tv nico.ms spotify.link on.soundcloud.com link.deezer.com 163cn.tv
      apple.co gu.com`,
  },

  // Shops
  {
    hosts: `a.co amzn.eu amzn.asia amzn.in ebay.us a.aliexpress.com s.click.aliexpress.com m.tb.cn
      e.tb.cn 3.cn u.jd.com temu.to share.temu.com *.shp.ee shope.ee s.lazada.sg
      tokopedia.link fkrt.it link.coupang.com a.r10.to meli.la abnb.me s.team`,
  },

  // Software companies
  {
    hosts: `goo.gl maps.app.goo.gl photos.app.goo.gl g.co goo.gle forms.gle share.google aka.ms
      msft.it 1drv.ms git.io mzl.la db.tt w.wiki`,
  },
];

export const WARNING_PAGE_RULES: WarningPageRule[] = [
  { hosts: 'bitly.com bit.ly', path: /^\/a\/(?:warning|blocked)(?:\/|$)/ },
  { hosts: 'tinyurl.com', path: /^\/(?:app\/nospam\/|nospam\.php$)/ },
  // The page for a flagged t.co link.
  { hosts: 'twitter.com x.com', path: /^\/safety\/unsafe_link_warning$/ },
];
