import { isBotChallenge } from './isBotChallenge';

describe('isBotChallenge', () => {
  it.each([
    { 'cf-mitigated': ['challenge'] },
    { 'x-amzn-waf-action': ['captcha'] },
    { 'x-vercel-mitigated': ['Challenge'] },
  ])('matches %j', (headers) => {
    expect(isBotChallenge(headers)).toBe(true);
  });

  it.each([{}, { server: ['cloudflare'] }, { 'x-vercel-mitigated': ['deny'] }])(
    'does not match %j',
    (headers) => {
      expect(isBotChallenge(headers)).toBe(false);
    },
  );
});
