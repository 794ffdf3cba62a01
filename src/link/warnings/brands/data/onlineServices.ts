import { GOOGLE_HOSTS } from '../../../tables/googleHosts';
import type { BrandCategory } from './types';

export const ONLINE_SERVICES: BrandCategory = {
  keywords: 'appeal copyright findmy gift nitro support webmail',
  brands: [
    {
      title: 'Adobe',
      ambiguousNames: 'adobe',
      domains: 'adobe.com adobe.io adobe.ly adobelogin.com',
    },
    { title: 'AOL', ambiguousNames: 'aol', domains: 'aol.com' },
    {
      title: 'Apple',
      names: 'appleid itunes',
      ambiguousNames: 'apple',
      domains: `apple.com apple apple.co apple.news appleid.com cdn-apple.com itunes.com
        mzstatic.com`,
    },
    {
      title: 'Discord',
      names: 'discordapp',
      ambiguousNames: 'discord',
      domains: 'discord.com discord.gg discord.gift discord.gifts discordapp.com discordapp.net',
    },
    { title: 'Disney+', names: 'disneyplus', domains: 'disneyplus.com disney-plus.net' },
    { title: 'DocuSign', names: 'docusign', domains: 'docusign.com docusign.net' },
    {
      title: 'Dropbox',
      ambiguousNames: 'dropbox',
      domains: 'dropbox.com db.tt dropboxmail.com dropboxusercontent.com',
    },
    { title: 'Epic Games', names: 'epicgames', domains: 'epicgames.com epicgames.dev' },
    {
      title: 'Facebook',
      names: 'facebook',
      domains: `facebook.com facebook.net facebookmail.com fb.com fb.me fb.watch fbcdn.net
        fbsbx.com m.me messenger.com`,
    },
    {
      title: 'GitHub',
      ambiguousNames: 'github',
      domains: 'github.com github.blog githubassets.com',
    },
    { title: 'Gmail', names: 'gmail', domains: 'gmail.com googlemail.com' },
    { title: 'GMX', ambiguousNames: 'gmx', domains: 'gmx.net gmx.com gmx.de' },
    { title: 'GoDaddy', names: 'godaddy', domains: 'godaddy.com' },
    {
      title: 'Google',
      names: 'google',
      domains: `${GOOGLE_HOSTS} google goog google.ai google.dev google.net google.org
        ampproject.org doubleclick.net g.co goo.gl golang.org googleblog.com
        googlesource.com googleusercontent.com gstatic.com withgoogle.com`,
    },
    { title: 'iCloud', names: 'icloud', domains: 'icloud.com icloud-content.com' },
    {
      title: 'Instagram',
      names: 'instagram',
      domains: 'instagram.com cdninstagram.com ig.me instagr.am',
    },
    {
      title: 'Intuit',
      names: 'quickbooks turbotax',
      ambiguousNames: 'intuit',
      domains: 'intuit.com quickbooks.com turbotax.com',
    },
    {
      title: 'Kakao',
      names: 'kakaotalk',
      ambiguousNames: 'kakao',
      domains: 'kakao.com kakaocdn.net kakaocorp.com',
    },
    { title: 'LastPass', names: 'lastpass', domains: 'lastpass.com' },
    { title: 'LinkedIn', names: 'linkedin', domains: 'linkedin.com licdn.com lnkd.in' },
    { title: 'McAfee', names: 'mcafee', domains: 'mcafee.com mcafeesecure.com' },
    { title: 'Meta', ambiguousNames: 'meta', domains: 'meta.com meta.ai atmeta.com' },
    {
      title: 'Microsoft',
      names: 'microsoft microsoftonline office365 onedrive',
      ambiguousNames: 'o365',
      domains: `microsoft.com microsoft 1drv.ms aka.ms bing.com live.com mcas.ms
        microsoft365.com microsoftonline.com microsoftonline-p.com microsoftstore.com
        msauth.net msftauth.net msn.com office.com office.net office365.com
        onedrive.com s-microsoft.com`,
    },
    { title: 'Naver', names: 'naver', domains: 'naver.com naver.me naver.net' },
    {
      title: 'Netflix',
      names: 'netflix',
      domains: 'netflix.com netflix.net netflix.shop nflxext.com nflximg.net',
    },
    {
      title: 'Norton',
      names: 'nortonlifelock',
      ambiguousNames: 'norton',
      domains: 'norton.com nortonlifelock.com',
    },
    { title: 'OpenAI', names: 'openai chatgpt', domains: 'openai.com chatgpt.com' },
    {
      title: 'Outlook',
      names: 'hotmail',
      ambiguousNames: 'outlook',
      domains: 'outlook.com hotmail.com',
    },
    {
      title: 'PlayStation',
      names: 'playstation',
      domains: 'playstation.com playstation.net playstation',
    },
    { title: 'Proton Mail', names: 'protonmail', domains: 'proton.me protonmail.com' },
    { title: 'Roblox', names: 'roblox', domains: 'roblox.com rbxcdn.com' },
    { title: 'Snapchat', names: 'snapchat', domains: 'snapchat.com snap.com' },
    {
      title: 'Spotify',
      names: 'spotify',
      domains: 'spotify.com spotify.design spotify.link spotify.net scdn.co spoti.fi',
    },
    {
      title: 'Steam',
      names: 'steamcommunity steampowered',
      ambiguousNames: 'steam',
      domains: 'steampowered.com steamcommunity.com s.team steamstatic.com',
    },
    { title: 'Telegram', ambiguousNames: 'telegram', domains: 'telegram.org telegram.me t.me' },
    {
      title: 'TikTok',
      names: 'tiktok',
      domains: 'tiktok.com tiktokcdn.com tiktokcdn-us.com tiktokv.com',
    },
    { title: 'Twitch', ambiguousNames: 'twitch', domains: 'twitch.tv' },
    { title: 'WeChat', names: 'wechat', domains: 'wechat.com qq.com' },
    { title: 'WeTransfer', names: 'wetransfer', domains: 'wetransfer.com we.tl' },
    { title: 'WhatsApp', names: 'whatsapp', domains: 'whatsapp.com whatsapp.net wa.me' },
    { title: 'X', names: 'twitter', domains: 'x.com twitter.com t.co twimg.com' },
    {
      title: 'Yahoo',
      names: 'yahoo',
      domains: 'yahoo.com yahoo.co.jp yahoo.net yahoomail.com yahoo yimg.com',
    },
    {
      title: 'Yandex',
      names: 'yandex',
      domains: 'yandex.ru yandex.com yandex.net yandex.cloud yandex ya.ru',
    },
    {
      title: 'YouTube',
      names: 'youtube',
      domains: 'youtube.com youtube youtu.be youtube-nocookie.com ytimg.com',
    },
    { title: 'Zoom', ambiguousNames: 'zoom', domains: 'zoom.us zoom.com' },
  ],
};
