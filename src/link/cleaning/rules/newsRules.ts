import type { SiteRule } from './types';

/** News sites. Gift-article tokens are never listed. */
export const NEWS_RULES: SiteRule[] = [
  // North America
  {
    hosts: '*.nytimes.com',
    keys: `smid smtyp sgrp referringSource campaign_id emc instance_id nl regi_id segment_id
      user_id ugrp pvid partner`,
  },
  { hosts: '*.washingtonpost.com', keys: 'itid wpisrc wpmk wpmm tid' },
  { hosts: '*.wsj.com *.barrons.com *.marketwatch.com', keys: 'mod reflink' },
  { hosts: '*.bloomberg.com', keys: 'srnd sref cmpid leadSource embedded-checkout' },
  { hosts: '*.reuters.com', keys: 'taid feedType feedName' },
  { hosts: 'apnews.com', keys: 'taid' },
  { hosts: '*.cnn.com', keys: 'iid hpt cid sr bt_ee bt_ts' },
  { hosts: '*.foxnews.com *.foxbusiness.com', keys: 'cmpid' },
  { hosts: '*.nbcnews.com *.msnbc.com *.today.com', keys: 'cid' },
  { hosts: '*.cbsnews.com *.cnet.com *.zdnet.com', keys: 'ftag intcid linkId' },
  { hosts: 'abcnews.go.com', keys: 'cid' },
  { hosts: '*.cnbc.com', keys: '__source par' },
  { hosts: '*.usatoday.com', keys: 'tbref csp' },
  { hosts: '*.forbes.com', keys: 'sh ss' },
  { hosts: '*.fastcompany.com', keys: 'partner' },
  { hosts: '*.businessinsider.com', keys: 'r IR' },
  {
    hosts: '*.newyorker.com *.wired.com *.vogue.com *.vanityfair.com *.gq.com arstechnica.com',
    keys: 'mbid intcid bxid cndid esrc hasha hashb hashc',
  },
  { hosts: '*.huffpost.com techcrunch.com *.engadget.com', keys: 'ncid tpcc' },
  { hosts: '*.politico.com', keys: 'nid nname nrid' },
  { hosts: '*.espn.com', keys: 'ex_cid appsrc' },
  { hosts: '*.yahoo.com', keys: 'ncid .tsrc tsrc' },
  { hosts: '*.msn.com', keys: 'ocid cvid ei pc' },
  { hosts: '*.cbc.ca', keys: 'cmp __vfz' },

  // Europe
  { hosts: '*.bbc.com *.bbc.co.uk', keys: 'ocid at_bbc_team intlink_from_url link_location' },
  { hosts: '*.theguardian.com', keys: 'CMP' },
  { hosts: '*.ft.com', keys: 'segmentId ftcamp' },
  { hosts: '*.economist.com', keys: 'fsrc' },
  { hosts: '*.dailymail.co.uk', keys: 'ito ico' },
  { hosts: '*.telegraph.co.uk', keys: 'li_source li_medium' },
  { hosts: '*.sky.com', keys: 'dcmp' },
  { hosts: '*.spiegel.de', keys: 'sara_ref sara_ecid' },
  { hosts: '*.bild.de', keys: 't_ref wtmc' },
  { hosts: '*.welt.de', keys: 'cid wtmc' },
  { hosts: '*.faz.net', keys: 'GEPC' },
  { hosts: '*.dw.com', keys: 'maca' },
  { hosts: '*.lemonde.fr', keys: 'lmd_campaign lmd_creation lmd_medium lmd_source' },
  { hosts: '*.elpais.com', keys: 'ssm prm rel' },
  { hosts: '*.elmundo.es *.marca.com', keys: 'cid' },
  { hosts: '*.repubblica.it *.lastampa.it', keys: 'ref' },
  { hosts: '*.corriere.it', keys: 'refresh_ce' },
  { hosts: '*.wp.pl', keys: 'src01 src02' },
  { hosts: '*.onet.pl', keys: 'srcc' },
  {
    hosts: '*.seznam.cz *.novinky.cz *.seznamzpravy.cz',
    keys: 'dop_ab_variant dop_id dop_req_id dop_source_zone_name',
  },
  { hosts: '*.ria.ru *.rbc.ru', keys: 'from' },

  // Asia and Oceania
  { hosts: 'news.yahoo.co.jp', keys: 'source' },
  { hosts: '*.nikkei.com', keys: 'n_cid' },
  { hosts: '*.asahi.com', keys: 'iref ref' },
  { hosts: 'news.naver.com *.news.naver.com', keys: 'cds' },
  {
    hosts: '*.toutiao.com',
    keys: 'share_token share_uid share_did tt_from wid log_from wxshare_count',
  },
  { hosts: '*.scmp.com', keys: 'module pgtype' },
  { hosts: '*.indiatimes.com', path: /\.cms$/, keys: 'from' },
  { hosts: '*.ndtv.com', keys: 'pfrom' },
  { hosts: '*.kompas.com', keys: 'source' },
  { hosts: '*.detik.com', keys: 'tag_from' },

  // Latin America
  { hosts: '*.uol.com.br', keys: 'cmpid' },
];
