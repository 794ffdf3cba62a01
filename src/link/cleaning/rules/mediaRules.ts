import type { SiteRule } from './types';

/** Video, music and reference. Time stamps, playlists and private-link tokens are never listed. */
export const MEDIA_RULES: SiteRule[] = [
  // Video
  {
    hosts: '*.youtube.com youtu.be *.youtube-nocookie.com',
    keys: `si is feature pp kw ab_channel embeds_referring_euri embeds_referring_origin
      embeds_euri source_ve_path`,
  },
  {
    hosts: 'tiktok.com m.tiktok.com',
    keys: `_d _r _t checksum enter_from enter_method is_copy_url is_from_webapp preview_pb
      refer referer_url referer_video_id sec_user_id sender_device sender_web_id
      share_app_id share_app_name share_author_id share_iid share_item_id share_link_id
      sharer_language social_share_type source timestamp tt_from u_code ug_btm ugbiz_name
      user_id web_id`,
  },
  { hosts: '*.vimeo.com', keys: 'share fl fe' },
  { hosts: '*.twitch.tv', keys: 'tt_content tt_medium sr' },
  {
    hosts: '*.netflix.com',
    path: /\/(?:title|watch|browse|search)\b/,
    keys: 'trackId trkid tctx s trg',
  },
  { hosts: 'help.netflix.com', keys: 'netflixsource fromApp' },
  { hosts: '*.imdb.com', keys: 'ref_ pf_rd_*' },
  { hosts: 'rumble.com', keys: 'e9s mref mc' },
  { hosts: 'loom.com', path: /^\/share\//, keys: 'sid' },
  {
    hosts: '*.bilibili.com *.bilibili.tv b23.tv',
    keys: `spm_id_from from_spmid spmid vd_source from_source seid share_from share_medium
      share_plat share_session_id share_source share_tag share_times unique_k bbid buvid
      is_story_h5 plat_id up_id msource visit_id launch_id live_from session_id trackid
      -Arouter`,
  },
  { hosts: '*.bilibili.com', path: /^\/(?:video|bangumi)\//, keys: 'from mid timestamp ts' },
  {
    hosts: '*.douyin.com *.iesdouyin.com',
    keys: `previous_page enter_from enter_method u_code did iid with_sec_did from_ssr
      share_version`,
  },
  {
    hosts: '*.kuaishou.com',
    keys: 'fid shareId shareMethod shareMode shareResourceType shareObjectId',
  },
  { hosts: '*.youku.com', keys: 'scm sharefrom sharekey' },
  { hosts: '*.iqiyi.com', keys: 'vfrm vfrmblk vfrmrst share_sTime social_platform' },
  { hosts: '*.nicovideo.jp', keys: 'ref rf rp ra cmnhd_ref' },

  // Music and podcasts
  { hosts: '*.spotify.com spotify.link', keys: 'si dl_branch dlsi nd sp_cid pi _php' },
  { hosts: '*.soundcloud.com', keys: 'si ref p c' },
  { hosts: '*.deezer.com', keys: 'host deferredFl' },
  {
    hosts: '*.bandcamp.com',
    keys: `from search_item_id search_item_type search_match_part search_page_id search_page_no
      search_rank search_sig`,
  },
  {
    hosts: '*.audible.com *.audible.co.uk *.audible.de',
    keys: 'ref ref_pageloadid qid sr pf_rd_* plink pageLoadId creativeId source_code',
  },
  {
    hosts: '*.music.163.com',
    path: /\/(?:song|album|playlist|artist|program)$/,
    keys: 'uct uct2 userid app_version dlt sc tn',
  },
  { hosts: '*.y.qq.com', keys: 'ADTAG' },

  // Books, pictures and learning
  { hosts: '*.goodreads.com', keys: 'ref from_search from_srp qid rank ac' },
  { hosts: '*.udemy.com', keys: 'kw src' },
  { hosts: '*.researchgate.net', keys: '_tp _sg _iepl* enrichId enrichSource _esc el' },
  { hosts: '*.sciencedirect.com', keys: 'via dgcid fr rr' },
  { hosts: '*.wikipedia.org *.wikimedia.org *.wiktionary.org', keys: 'wprov' },
];
