import type { WordList } from '../../../tables/wordList';

const CODE_AND_DOCUMENTATION = `
  bitbucket.io github.io gitlab.io js.org readme.io readthedocs.io readthedocs.org sourceforge.io
  sourceforge.net`;

const WORKPLACE_SERVICES = `
  atlassian.net auth0.com box.com brandfolder.com coupahost.com custhelp.com docebosaas.com
  egnyte.com force.com freshdesk.com helpshift.com highspot.com jfrog.io kustomer.help okta.com
  onelogin.com onetrust.com qualtrics.com salesforce.com salesforce-sites.com service-now.com
  sharepoint.com site.com skilljar.com slack.com statuspage.io uservoice.com webex.com zendesk.com`;

const RECRUITING_AND_PRESS = `
  avature.net bamboohr.com csod.com eightfold.ai gcs-web.com icims.com jobs2web.com mediaroom.com
  myworkdayjobs.com myworkdaysite.com personio.de q4cdn.com q4web.com recruitee.com
  successfactors.com tal.net taleo.net teamtailor.com workable.com`;

const MARKETING_AND_COMMERCE = `
  2o7.net 7eer.net 7tiv.net adj.st app.link cashstar.com demdex.net evyy.net go.link narvar.com
  omtrdc.net onelink.me page.link pxf.io sjv.io smart.link sng.link syf.com`;

const CONTENT_DELIVERY = `
  akadns.net akamaihd.net akamaized.net edgekey.net edgesuite.net scene7.com widen.net`;

const PUBLISHING_AND_CATALOGUES = `
  aptoide.com devpost.com fandom.com informer.com medium.com pissedconsumer.com softonic.com
  stackexchange.com substack.com tumblr.com uptodown.com`;

/**
 * Services on which a subdomain with a company's bare name is usually that company's account or a
 * page about it, as in "netflix.github.io". General-purpose free hosting does not belong here.
 */
export const TENANT_DOMAINS: WordList = [
  CODE_AND_DOCUMENTATION,
  WORKPLACE_SERVICES,
  RECRUITING_AND_PRESS,
  MARKETING_AND_COMMERCE,
  CONTENT_DELIVERY,
  PUBLISHING_AND_CATALOGUES,
].join(' ');
