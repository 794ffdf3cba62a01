import { requireUrl } from '../../url';
import { isSingleUseLink } from './isSingleUseLink';

const HEX = '9f8e7d6c5b4a39281706f5e4';
const UUID = '3f2b8c1e-7a44-4d09-9b6e-5c1d2e3f4a5b';
const JWT = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiI0MiJ9.q3Zr7Lk_9xTb-2WmVd';

function isSingleUsePath(path: string): boolean {
  return isSingleUseLink(requireUrl(`https://site.example${path}`));
}

describe('isSingleUseLink', () => {
  it.each([
    `/verify?token=${HEX}`,
    `/account/resetPassword?code=${UUID}`,
    `/resetpassword.aspx?key=${HEX}`,
    `/sign-in?token=${JWT}`,
    `/api/auth/callback/email?email=a%40site.example&token=${HEX}`,
    `/confirm-booking?token=${HEX}`,
    `/accept-invite?token=${HEX}`,
    '/Account/ConfirmEmail?userId=7&code=CfDJ8Kx%2Bq1/9a+Zr7LkT3bWm==',
    '/verify?token=4815162342481516234248',
  ])('matches the named secret in %s', (path) => {
    expect(isSingleUsePath(path)).toBe(true);
  });

  it.each([
    `/password_reset/${HEX}`,
    `/reset/MQ/c3k2ab-${HEX}/`,
    `/email/verify/12/${HEX}`,
    `/u/activate-account/${UUID}`,
    `/session/email-login/${HEX}`,
    `/magic-link/${JWT}`,
    `/subscribers/${UUID}/unsubscribe`,
    `/opt-out/${HEX}`,
  ])('matches the path token in %s', (path) => {
    expect(isSingleUsePath(path)).toBe(true);
  });

  it.each([
    `/unsubscribe?u=${HEX}&id=12ab`,
    `/subscribe/confirm?e=${HEX}`,
    `/unsubscribe.php?${HEX}`,
  ])('matches the unnamed token in %s', (path) => {
    expect(isSingleUsePath(path)).toBe(true);
  });

  it.each([
    `/__/handler?mode=resetPassword&oobCode=${HEX}`,
    `/members/?token=${HEX}&action=signin`,
    `/index.php?a=unsubscribe&id=${HEX}`,
    '/users/edit?reset_password_token=xKqzRw-LmTnVb_HsYdPa',
    `/?loginToken=${HEX}`,
  ])('matches the action in the query of %s', (path) => {
    expect(isSingleUsePath(path)).toBe(true);
  });

  it.each([
    `/passwort-zuruecksetzen/${HEX}`,
    `/newsletter/abmelden?id=${HEX}`,
    `/e-mail-bestätigen?token=${HEX}`,
    `/reinitialiser-mot-de-passe/${HEX}`,
    `/darse-de-baja/${HEX}`,
    `/redefinir-senha?token=${HEX}`,
    `/conferma-email/${HEX}`,
    `/uitschrijven/${UUID}`,
    `/отписаться/${HEX}`,
  ])('matches the translated route %s', (path) => {
    expect(isSingleUsePath(path)).toBe(true);
  });

  it('matches an action in the subdomain', () => {
    expect(isSingleUseLink(requireUrl(`https://unsubscribe.site.example/${HEX}`))).toBe(true);
  });

  it.each(['/verify', '/reset-password?step=2', '/unsubscribe?email=someone.long%40site.example'])(
    'does not match %s, which has no token',
    (path) => {
      expect(isSingleUsePath(path)).toBe(false);
    },
  );

  it.each([
    `/${HEX}`,
    `/document/d/${HEX}/edit`,
    `/presets/${HEX}`,
    `/blog/how-to-reset-a-router-${HEX}`,
    `/blog/why-we-verify-every-seller?token=${HEX}`,
    '/password-reset/windows10-in-five-steps',
    `/reset-button/${HEX}`,
    `/product/reset/${UUID}`,
    `/acme/verify/commit/${HEX}`,
    `/invite/${HEX}`,
    `/video.mp4?auth_key=${HEX}`,
    `/unsubscribe?gclid=${HEX}`,
  ])('does not match the public content at %s', (path) => {
    expect(isSingleUsePath(path)).toBe(false);
  });

  it.each([
    `/login?state=${HEX}&nonce=${HEX}`,
    `/login?csrf_token=${HEX}`,
    `/signin?flow=${HEX}`,
    `/login?next=/orders/${HEX}`,
    `/oauth2/auth?response_type=code&client_id=${UUID}&code_challenge=${HEX}`,
    `/signin/${UUID}/authorize?response_type=code`,
    `/oauth/authenticate?oauth_token=${HEX}`,
    `/sso/login?SAMLRequest=${HEX}&Signature=${HEX}`,
  ])('does not match the sign-in page %s', (path) => {
    expect(isSingleUsePath(path)).toBe(false);
  });

  it('does not match a token in the fragment, which a request omits', () => {
    expect(isSingleUsePath(`/reset#token=${HEX}`)).toBe(false);
  });
});
