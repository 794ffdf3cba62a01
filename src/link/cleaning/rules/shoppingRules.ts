import { prefixHosts } from '../../tables/wordList';
import type { SiteRule } from './types';

const AMAZON_DOMAINS = prefixHosts(
  'amazon.',
  `com ae ca cn de eg es fr ie in it nl pl sa se sg co.jp co.uk co.za com.au com.be com.br com.mx
  com.tr`,
);
// Not every subdomain: AWS and Seller Central use some of the same keys for content.
const AMAZON_HOSTS = ['', 'smile.', 'music.']
  .map((prefix) => prefixHosts(prefix, AMAZON_DOMAINS))
  .join(' ');
// The segment "/ref=sr_1_1", and the session id that may follow it.
const AMAZON_PATH_TRACKER = {
  name: 'ref',
  pattern: /\/ref=[^/]*(?:\/\d{3}-\d{7}-\d{7}(?=\/|$))?/g,
};

/** Shops, app stores and travel. Keys that select a variant, a seller or dates are never listed. */
export const SHOPPING_RULES: SiteRule[] = [
  // Worldwide
  {
    hosts: AMAZON_HOSTS,
    keys: `ref ref_ refRID qid sr crid sprefix dib dib_tag dchild pd_rd_* pf_rd_* cv_ct_*
      content-id _encoding=UTF8 ie=UTF8 __mk_* tag ascsubtag asc_campaign asc_refurl
      asc_source camp creative creativeASIN linkCode linkId social_share starsLeft
      skipTwisterOG spLa sp_csd spIA aaxitk hsa_cr_id sbo qualifier rnid hvadid hvbmt
      hvdev hvdvcmdl hvlocint hvlocphy hvnetw hvpone hvpos hvptwo hvqmt hvrand hvtargid
      hydadcr adgrpid mcid`,
    pathTracker: AMAZON_PATH_TRACKER,
  },
  { hosts: AMAZON_HOSTS, path: /\/(?:dp|gp\/product|gp\/aw\/d)\//, keys: 'keywords s' },
  { hosts: '*.primevideo.com', keys: 'ref ref_ tag linkCode', pathTracker: AMAZON_PATH_TRACKER },
  {
    hosts: `*.ebay.com *.ebay.at *.ebay.be *.ebay.ca *.ebay.ch *.ebay.co.uk *.ebay.com.au
      *.ebay.de *.ebay.es *.ebay.fr *.ebay.ie *.ebay.it *.ebay.nl *.ebay.pl`,
    keys: `_trkparms _trksid _from amdata hash itmmeta itmprp mkcid mkevt mkrid campid customid
      toolid ssspo sssrc ssuid widget_ver media _skw`,
  },
  {
    hosts: '*.aliexpress.com *.aliexpress.ru *.aliexpress.us',
    keys: `scm scm_id scm-url pvid algo_expid algo_exp_id algo_pvid btsid ws_ab_test gps-id
      aff_fcid aff_fsk aff_platform aff_request_id aff_trace_key afSmartRedirect sk
      terminal_id pdp_npi pdp_ext_f curPageLogUid utparam utparam-url gatewayAdapt srcSns
      spreadType social_params bizType businessType shareId _t`,
  },
  { hosts: '*.alibaba.com *.1688.com *.aliyun.com *.alibabacloud.com', keys: 'scm tracelog' },
  {
    hosts: '*.temu.com',
    keys: `_x_ads_* _x_campaign _x_cid _x_ns_* _x_sessn_id _x_share_id _x_vst_scene
      refer_page_el_sn refer_page_id refer_page_name refer_page_sn refer_share_channel
      refer_share_id refer_share_suin share_uin`,
  },
  {
    hosts: '*.shein.com *.shein.co.uk *.shein.com.mx',
    keys: 'src_identifier src_module src_tab_page_id url_from share_from',
  },
  {
    hosts: '*.etsy.com',
    keys: `click_key click_sum organic_search_click ref frs pro sts plkey content_source
      logging_key`,
  },
  {
    hosts: '*.apple.com',
    path: /^\/(?:[a-z]{2}\/)?(?:app|album|artist|book|movie|music-video|playlist|podcast|shop|show|song)\//,
    keys: 'afid cid ct pt itscg itsct ign-itscg ign-itsct ign-mpt uo at',
  },
  { hosts: '*.microsoft.com *.xbox.com', keys: 'ocid cvid' },
  { hosts: 'store.steampowered.com steamcommunity.com', keys: 'snr curator_clanid ser' },
  { hosts: '*.epicgames.com', keys: 'epic_affiliate epic_creator_id epic_gameId' },
  { hosts: '*.gog.com', keys: 'pp track_click link_id' },
  { hosts: '*.humblebundle.com', keys: 'partner mcID linkID' },
  { hosts: 'play.google.com', keys: 'pcampaignid' },
  { hosts: '*.kickstarter.com', keys: 'ref' },
  {
    hosts: `*.zalando.de *.zalando.at *.zalando.be *.zalando.ch *.zalando.co.uk *.zalando.es
      *.zalando.fr *.zalando.it *.zalando.nl *.zalando.pl *.zalando.se`,
    keys: 'wmc opc',
  },

  // Travel
  { hosts: '*.booking.com', keys: 'aid label sid srpvid srepoch ucfs hpos hapos sr_order' },
  {
    hosts: `*.airbnb.com *.airbnb.ca *.airbnb.co.in *.airbnb.co.kr *.airbnb.co.uk
      *.airbnb.com.au *.airbnb.com.br *.airbnb.de *.airbnb.es *.airbnb.fr *.airbnb.it
      *.airbnb.jp *.airbnb.mx`,
    path: /^\/(?:rooms|experiences)\//,
    keys: `source_impression_id federated_search_id previous_page_section_name unique_share_id
      viralityEntryPoint s`,
  },
  { hosts: '*.agoda.com', keys: 'cid tag searchrequestid' },
  {
    hosts: '*.expedia.com *.hotels.com',
    keys: 'affcid afflid mdpcid mdpdtl semcid semdtl rfrr pwa_ts',
  },
  { hosts: '*.trip.com *.ctrip.com', keys: 'allianceid sid ouid trip_sub1 trip_sub3' },
  { hosts: '*.yelp.com', keys: 'osq' },
  { hosts: '*.eventbrite.com *.eventbrite.co.uk', keys: 'aff' },

  // North America
  {
    hosts: '*.walmart.com *.walmart.ca',
    keys: `athAsset athbdg athcgid athcpid athena athguid athieid athmtid athpgid athstid
      athtvid athznid athancid wmlspartner affiliates_ad_id campaign_id sourceid veh adid
      sharedid clickid`,
  },
  { hosts: '*.target.com', keys: 'afid cpng lnk ref clkid' },
  { hosts: '*.bestbuy.com *.bestbuy.ca', keys: 'ref loc acampID mpid cmp icmp' },
  { hosts: '*.newegg.com *.newegg.ca', keys: 'nm_mc' },
  { hosts: '*.homedepot.com', keys: 'mtc' },
  { hosts: '*.wayfair.com', keys: 'refid' },
  { hosts: '*.cargurus.com *.cargurus.ca *.cargurus.co.uk', keys: 'sourceContext px8324' },

  // Europe
  { hosts: 'allegro.pl allegro.cz allegro.sk', keys: 'bi_c bi_m bi_s reco_id sid emission_id' },
  { hosts: '*.bol.com', keys: 'bltgh bltg Referrer' },
  { hosts: '*.cdiscount.com', keys: 'cid' },
  { hosts: '*.fnac.com', keys: 'oref Origin' },
  { hosts: '*.olx.pl *.olx.pt *.olx.ro *.olx.ua', keys: 'reason search_reason' },
  {
    hosts: `*.vinted.com *.vinted.co.uk *.vinted.de *.vinted.es *.vinted.fr *.vinted.it
      *.vinted.pl`,
    path: /^\/items\//,
    keys: 'referrer',
  },
  { hosts: '*.ozon.ru', keys: 'advert asb asb2 avtc avte avts at __rr' },
  { hosts: '*.wildberries.ru', keys: 'targetUrl' },
  { hosts: '*.avito.ru', path: /_\d+$/, keys: 'slocation context' },
  { hosts: 'market.yandex.ru', keys: 'clid cpc show-uid' },
  { hosts: '*.trendyol.com', keys: 'adjust_campaign adjust_t adjust_tracker' },
  { hosts: 'autotrader.co.uk', path: /^\/car-details\/\d+$/, keys: '*' },

  // East Asia
  {
    hosts: '*.taobao.com *.tmall.com *.tmall.hk *.goofish.com',
    keys: `scm pvid ali_refid ali_trackid abbucket ns utparam ut_sk suid un un_site share_crt_v
      sp_tk sp_abtk shareUniqueId sourceType shareurl short_name cpp bxsign tbSocialPopKey
      wxsign priceTId xxc mi_id acm`,
  },
  { hosts: '*.jd.com *.jd.hk', keys: 'cu ad_od gx gxd jd_pop pps abt' },
  {
    hosts: '*.yangkeduo.com *.pinduoduo.com',
    keys: `refer_page_id refer_page_name refer_page_sn refer_share_channel refer_share_id
      refer_share_uid refer_share_uin share_uid share_uin`,
  },
  { hosts: '*.dianping.com', path: /^\/shop\/\w+$/, keys: '*' },
  {
    hosts: '*.rakuten.co.jp',
    keys: 'scid sc2id iasid icm_acid icm_agid icm_cid l-id l2-id s-id rafcid',
  },
  { hosts: '*.yahoo.co.jp', keys: 'sc_e sc_i' },
  { hosts: '*.mercari.com', keys: 'afid source_location' },
  {
    hosts: '*.coupang.com',
    path: /^\/v[pm]\/products\//,
    keys: `src spec addtag ctag lptag itime wPcid wRef wTime traceid subid subparam mcid
      clickBeacon searchId sourceType rank searchRank itemsCount`,
  },
  { hosts: '*.gmarket.co.kr', keys: 'jaehuid' },
  { hosts: '*.momoshop.com.tw', path: /^\/goods/, keys: 'osm Area mdiv oid cid' },

  // South and South-East Asia
  {
    hosts: '*.flipkart.com',
    keys: `affid affExtParam1 affExtParam2 otracker otracker1 ssid srno iid ppt ppn qH fm
      spotlightTagId cmpid _refId _appId`,
  },
  { hosts: '*.myntra.com', keys: 'shared' },
  {
    hosts: `*.shopee.sg *.shopee.co.id *.shopee.co.th *.shopee.com.br *.shopee.com.my
      *.shopee.ph *.shopee.tw *.shopee.vn`,
    keys: 'sp_atk xptdk uls_trackid smtt mmp_pid gads_t_sig d_id',
  },
  {
    hosts: `*.lazada.sg *.lazada.co.id *.lazada.co.th *.lazada.com.my *.lazada.com.ph
      *.lazada.vn *.daraz.pk *.daraz.com.bd *.daraz.com.np *.daraz.lk`,
    keys: `scm pvid clickTrackInfo laz_trackid mkttid exlaz dsource laz_share_info laz_token
      sub_aff_id sub_id* trafficFrom`,
  },
  { hosts: '*.tokopedia.com', keys: 'extParam src trkid aff_unique_id' },
  { hosts: 'tiki.vn', keys: 'src' },

  // Oceania
  { hosts: '*.kogan.com', keys: 'ssid click_id' },

  // Latin America
  {
    hosts: `*.mercadolibre.com *.mercadolibre.cl *.mercadolibre.com.ar *.mercadolibre.com.co
      *.mercadolibre.com.mx *.mercadolibre.com.pe *.mercadolibre.com.uy
      *.mercadolivre.com.br`,
    keys: `matt_* tracking_id reco_backend reco_backend_type reco_client reco_id reco_item_pos
      c_id c_uid c_campaign c_element_order c_label forceInApp`,
  },
  { hosts: '*.magazineluiza.com.br', keys: 'partner_id' },
  { hosts: '*.americanas.com.br', keys: 'epar opn pfm_carac pfm_index pfm_page pfm_pos pfm_type' },
  { hosts: '*.natura.com.br', keys: 'consultoria' },
];
