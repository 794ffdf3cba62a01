import { requireUrl } from '../../url';
import { findExecutableWarning } from './findExecutableWarning';

function findWarning({
  path = '/get',
  status = 200,
  contentType = 'application/octet-stream',
  disposition = 'inline',
}) {
  const headers = { 'content-type': [contentType], 'content-disposition': [disposition] };
  return findExecutableWarning(requireUrl(`https://files.example${path}`), { status, headers });
}

describe('findExecutableWarning', () => {
  it.each([
    'application/vnd.android.package-archive',
    'Application/X-MSDownload; charset=binary',
    'application/x-msi',
    'application/x-apple-diskimage',
    'application/x-apple-aspen-config',
  ])('warns about the content type %s', (contentType) => {
    expect(findWarning({ contentType })?.code).toBe('EXECUTABLE_DOWNLOAD');
  });

  it.each([
    ['attachment; filename="invoice.pdf.exe"', 'invoice.pdf.exe'],
    ['attachment;FILENAME=My App.APK', 'My App.APK'],
    ['filename=wifi.mobileconfig', 'wifi.mobileconfig'],
    ['attachment; filename="a;b.dmg"; size=9', 'a;b.dmg'],
    ['attachment; filename="setup.exe. "', 'setup.exe.'],
    ['attachment; filename="setup.msi', 'setup.msi'],
    [`attachment; filename="a.pdf"; filename*=UTF-8''caf%C3%A9.apk`, 'café.apk'],
    ['attachment; filename="photo\u202Egnp.apk"', 'photognp.apk'],
  ])('names the file in %j', (disposition, expectedName) => {
    expect(findWarning({ disposition })?.highlight).toBe(expectedName);
  });

  it('warns about an attachment that claims to be HTML', () => {
    const warning = findWarning({
      contentType: 'text/html',
      disposition: 'attachment; filename=a.apk',
    });

    expect(warning?.message).toBe('a.apk is an Android app, which could take over a phone.');
  });

  it.each(['/app.apk', '/Setup.EXE?v=2', '/app%2Eapk', '/setup.msi;jsessionid=1'])(
    'warns about the path %s',
    (path) => {
      expect(findWarning({ path })?.code).toBe('EXECUTABLE_DOWNLOAD');
    },
  );

  it.each([
    { path: '/wiki/Explorer.exe', contentType: 'text/html; charset=utf-8' },
    { path: '/app.apk', status: 404, contentType: 'text/plain' },
    { path: '/export.exe', disposition: 'attachment; filename=report.pdf' },
    { path: '/app.apk/notes.txt' },
    { path: '/get?file=app.apk' },
    { disposition: 'attachment; filename="app.apk.txt"' },
    { disposition: 'attachment; note="; filename=app.apk"' },
  ])('does not warn about %j', (download) => {
    expect(findWarning(download)).toBeNull();
  });
});
