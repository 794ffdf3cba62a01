import type { KeyList } from './types';

/**
 * Keys that are removed on every site, by the vendor that sets them. A key that another site could
 * use for content (`ref`, `source`, `cid`, `si`) belongs in a site rule instead.
 */
const GENERAL_KEYS_BY_VENDOR: Record<string, KeyList> = {
  'Campaign tags':
    'utm_* itm_* otm_* stm_source stm_medium stm_campaign icid intcmp tracking_source',
  'Session ids': 'jsessionid phpsessid',

  // Advertising
  Google: `gclid gclsrc dclid gbraid wbraid gad_source gad_campaignid srsltid gs_l _ga _gac _gl
    ga_* shem`,
  Meta: `fbclid igshid igsh mibextid fb_action_ids fb_action_types fb_ref fb_source
    action_object_map action_ref_map action_type_map`,
  Microsoft: 'msclkid',
  X: 'twclid ref_src __twitter_impression',
  TikTok: 'ttclid',
  LinkedIn: 'li_fat_id',
  Pinterest: 'epik',
  Reddit: 'rdt_cid',
  Snapchat: 'ScCid',
  Quora: 'qclid',
  Taboola: 'tblci',
  Outbrain: 'dicbo obOrigUrl',
  Yahoo: 'guccounter guce_referrer guce_referrer_sig soc_src soc_trk',
  Yandex: 'yclid ymclid ysclid _openstat',
  VK: 'rb_clickid',
  Alibaba: 'spm',
  Baidu: 'bd_vid hmsr hmpl hmcu hmkw hmci',
  Naver: `NaPm n_media n_query n_rank n_ad n_ad_group n_ad_group_type n_campaign_type n_keyword
    n_keyword_id`,
  LINE: 'ldtag_cl _ly_c _ly_r',
  Marin: 'mkwid pcrid',
  Hyros: 'gc_id h_ad_id',
  GoDataFeed: 'gdffi gdfms gdftrk',
  Springbot: 'redirect_log_mongo_id redirect_mongo_id sb_referer_host',
  Ceneo: 'ceneo_spo',

  // Affiliate networks
  Impact: 'irclickid irgwc ir_adid ir_campaignid ir_partnerid afsrc',
  CJ: 'cjevent cjdata',
  Awin: 'awc zanpid sscid sv_campaign_id',
  Rakuten: 'ranMID ranEAID ranSiteID',
  Tradedoubler: 'tduid',
  'Humble Bundle': 'hmb_campaign hmb_medium hmb_source',
  Admitad: 'admitad_uid tagtag_uid',

  // Analytics
  Adobe: 's_cid s_kwcid ef_id adobe_mc adobe_mc_ref adobe_mc_sdid',
  Matomo: `mtm_* matomo_campaign matomo_kwd piwik_campaign piwik_kwd pk_campaign pk_cid pk_content
    pk_keyword pk_kwd pk_medium pk_source pk_vid`,
  Piano: `xtor at_campaign at_campaign_type at_creation at_custom* at_emailtype at_format
    at_link_id at_link_origin at_link_type at_medium at_ptr_name at_recipient_id at_recipient_list
    at_send_date`,
  Comscore: 'ns_campaign ns_fee ns_linkname ns_mchannel ns_source',
  Webtrends: 'WT.mc_id WT.mc_ev WT.srch WT.tsrc',
  Mapp: 'wt_mc wt_ref wt_zmc wtrid',
  Cxense:
    'cx_artPos cx_click cx_navSource cx_recs* cx_source cx_tag cx_testId cx_testVariant cxrecs_s',
  SimpleReach: 'sr_share',
  Coremetrics: 'cm_mmc* cm_cat cm_ite cm_pla cm_re cm_sp cm_ven',
  Branch: '_branch_match_id _branch_referrer',
  Northbeam: 'nbt',
  'Triple Whale': 'tw_source tw_adid tw_campaign',
  'Wicked Reports': 'wickedid',
  Echobox: 'Echobox',
  Shopify: 'pr_prod_strat pr_rec_id pr_rec_pid pr_ref_pid pr_seq',

  // Mail services whose subscription pages use other keys
  Mailchimp: 'mc_cid mc_eid mc_tc',
  HubSpot: `_hsenc _hsmi __hsfp __hssc __hstc hsCtaTracking hsCtaAttrib hsa_acc hsa_ad hsa_cam
    hsa_grp hsa_kw hsa_la hsa_mt hsa_net hsa_ol hsa_src hsa_tgt hsa_ver`,
};

/** Keys that identify a mail's recipient. They are removed except on a subscription page. */
const RECIPIENT_KEYS_BY_VENDOR: Record<string, KeyList> = {
  Acoustic: 'spJobID spMailingID spReportId spUserID',
  ActiveCampaign: 'vgo_ee',
  beehiiv: '_bhlid',
  Blueshift: 'bsft_aaid bsft_clkid bsft_eid bsft_ek bsft_mid bsft_uid',
  Bronto: '_bta_c _bta_tid',
  Dotdigital: 'dm_i',
  Drip: '__s',
  Eloqua: 'elq elqaid elqak elqat elqCampaignId elqTrack elqTrackId',
  Emarsys: 'sc_customer sc_eh sc_lid sc_llid sc_src sc_uid',
  Kit: 'ck_subscriber_id',
  Klaviyo: '_ke _kx',
  Listrak: 'trk_contact trk_module trk_msg trk_sid',
  MailerLite: 'ml_subscriber ml_subscriber_hash',
  Marketo: 'mkt_tok',
  Mindbox: 'mindbox-click-id mindbox-message-key',
  Omeda: 'oly_anon_id oly_enc_id',
  Omnisend: 'omnisendContactID',
  Salesforce: 'et_rid sfmc_activityid sfmc_id sfmc_sub',
  Squarespace: 'ss_campaign_id ss_campaign_name ss_campaign_sent_date ss_email_id ss_source',
  Vero: 'vero_conv vero_id',
};

export const GENERAL_KEYS: KeyList = Object.values(GENERAL_KEYS_BY_VENDOR).join(' ');
export const RECIPIENT_KEYS: KeyList = Object.values(RECIPIENT_KEYS_BY_VENDOR).join(' ');
