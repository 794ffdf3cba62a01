import type { SiteRule } from './types';

/** Social networks, blogs and documents. Comment ids and access tokens are never listed. */
export const SOCIAL_RULES: SiteRule[] = [
  // Worldwide
  {
    hosts: '*.facebook.com fb.watch',
    keys: `__cft__* __xts__* __tn__ _ft_ _rdc _rdr acontext comment_tracking dti eav extid
      fref hc_location hc_ref notif_id notif_t paipv rdid ref refid refsrc referral_code
      referral_story_type sfnsn share_url tracking wtsid`,
  },
  { hosts: '*.instagram.com', keys: 'igsi stkn ig_mid ig_rid' },
  { hosts: '*.threads.net *.threads.com', keys: 'xmt slof' },
  {
    hosts: `x.com mobile.x.com twitter.com mobile.twitter.com fxtwitter.com vxtwitter.com
      fixupx.com`,
    path: /^\/(?!account\/|i\/(?:u|redirect)$)/,
    keys: 's t cn cxt src refsrc ref_url twgr twcamp twterm twcon',
    // A numeric `t` is a video's start time; the tracker is a token.
    keptPair: /^t=\d+$/,
  },
  {
    hosts: '*.reddit.com redd.it',
    keys: `share_id rdt ref ref_source ref_campaign correlation_id post_fullname post_index
      $deep_link $3p $original_url`,
  },
  {
    hosts: '*.linkedin.com',
    keys: `trk trkEmail trkInfo trackingId refId lipi lici licu eBP eid midSig midToken rcm
      originalSubdomain original_referer`,
  },
  {
    hosts: '*.pinterest.com *.pinterest.co.uk *.pinterest.de *.pinterest.fr *.pinterest.jp',
    path: /^\/pin\//,
    keys: 'sender sfo nic_v1 nic_v2 nic_v3',
  },
  { hosts: '*.snapchat.com', keys: 'share_id sid locale' },
  { hosts: '*.tumblr.com', keys: 'source' },
  { hosts: '*.quora.com', keys: 'ch oid share srid target_type' },
  { hosts: '*.medium.com', keys: 'source' },
  {
    hosts: '*.substack.com',
    path: /^\/(?:$|app-link\/|p\/|pub\/|@|home\/post\/)/,
    keys: 'r triedRedirect isFreemail showWelcomeOnShare triggerShare',
  },
  { hosts: 'bsky.app', keys: 'ref_url' },
  { hosts: '*.patreon.com', keys: 'fan_landing' },
  { hosts: '*.meetup.com', keys: 'recId recSource searchId eventOrigin' },
  { hosts: '*.change.org', keys: 'recruiter recruited_by_id source_location' },
  { hosts: '*.gofundme.com', keys: 'attribution_id' },
  { hosts: '*.indeed.com', path: /^\/(?:m\/)?viewjob$/, keys: 'from tk advn vjs' },

  // Documents and code
  { hosts: 'docs.google.com drive.google.com', keys: 'usp ouid' },
  {
    hosts: 'github.com',
    path: /^\/(?!notifications)/,
    keys: 'email_source email_token notification_referrer_id ref_cta ref_loc ref_page',
  },
  { hosts: '*.notion.so *.notion.site', keys: 'pvs' },
  { hosts: '*.figma.com', keys: 't' },
  { hosts: '*.mozilla.org', path: /\/addon\//, keys: 'src' },

  // Europe
  { hosts: '*.vk.com *.vk.ru', keys: 'trackcode ref_domain' },
  { hosts: 'dzen.ru', keys: 'from_site share_to rid referrer_clid' },
  { hosts: '*.xing.com', keys: 'sc_o ijt' },

  // East Asia
  {
    hosts: '*.weibo.com *.weibo.cn',
    keys: 'from refer refer_flag share_token sudaref wm sourceType luicode lfid',
  },
  {
    hosts: 'mp.weixin.qq.com',
    path: /^\/s(?:\/|$)/,
    keys: `wx_header mpshare scene subscene srcid sharer_sharetime sharer_shareid
      sharer_shareinfo sharer_shareinfo_first clicktime enterid ascene devicetype nettype
      abtest_cookie`,
  },
  {
    hosts: '*.xiaohongshu.com',
    keys: `app_platform app_version appuid apptime author_share share_from_user_hidden share_id
      shareRedId xhsshare ignoreEngage`,
  },
  { hosts: '*.zhihu.com', keys: 'share_code share_redirect' },
  { hosts: '*.douban.com', keys: '_i _dtcc dt_dapp dt_platform' },
  {
    hosts: '*.csdn.net',
    keys: `ops_request_misc request_id biz_id depth_1-utm_source sharetype sharerId sharerefer
      sharesource sharefrom`,
  },
  { hosts: 'tieba.baidu.com', keys: 'fr share sfc client_type client_version unique' },
  {
    hosts: '*.feishu.cn *.larksuite.com',
    path: /^\/(?:docs|docx|sheets|wiki)\//,
    keys: 'from scene channel source refer',
  },
  { hosts: 'note.com', keys: 'sub_rt' },
  { hosts: 'ameblo.jp', keys: 'frm frm_id' },
  { hosts: 'blog.naver.com m.blog.naver.com', keys: 'trackingCode referrerCode' },
];
