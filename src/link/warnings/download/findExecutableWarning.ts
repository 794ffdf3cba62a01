import type { FetchResponse } from '../../fetchNoRedirect';
import type { Warning } from '../../types';
import type { ParsedUrl } from '../../url';
import { createWarning } from '../createWarning';
import { decodePercentEscapes } from '../decodePercentEscapes';
import { formatSiteText } from '../formatSiteText';
import { getDispositionFileName } from './getDispositionFileName';

type ExecutableKind = { description: string; extensions: string[]; mediaTypes: string[] };

const EXECUTABLE_KINDS: ExecutableKind[] = [
  {
    description: 'an Android app, which could take over a phone',
    extensions: ['apk', 'apkm', 'apks', 'xapk'],
    mediaTypes: ['application/vnd.android.package-archive'],
  },
  {
    description: 'an iPhone app, which could misuse your data',
    extensions: ['ipa'],
    mediaTypes: [],
  },
  {
    description: 'a settings profile, which could take over an iPhone',
    extensions: ['mobileconfig'],
    mediaTypes: ['application/x-apple-aspen-config'],
  },
  {
    description: 'a Windows program, which could take over a computer',
    extensions: ['appinstaller', 'appx', 'appxbundle', 'exe', 'msi', 'msix', 'msixbundle', 'scr'],
    mediaTypes: [
      'application/appinstaller',
      'application/appx',
      'application/msix',
      'application/vnd.microsoft.portable-executable',
      'application/x-dosexec',
      'application/x-ms-dos-executable',
      'application/x-ms-installer',
      'application/x-msdos-program',
      'application/x-msdownload',
      'application/x-msi',
    ],
  },
  {
    description: 'a Mac installer, which could take over a computer',
    extensions: ['dmg', 'mpkg', 'pkg'],
    mediaTypes: ['application/vnd.apple.installer+xml', 'application/x-apple-diskimage'],
  },
  {
    description: 'a Linux installer, which could take over a computer',
    extensions: ['appimage', 'deb', 'rpm'],
    mediaTypes: [
      'application/vnd.debian.binary-package',
      'application/x-debian-package',
      'application/x-redhat-package-manager',
      'application/x-rpm',
    ],
  },
];

const HTML_MEDIA_TYPES = ['text/html', 'application/xhtml+xml'];

/** Windows removes trailing dots and spaces from a file name, so they do not hide an extension. */
const FILE_EXTENSION = /\.([a-z]+)[. ]*$/i;

/** Returns a warning if `response` is an installer or a profile, by file name or by media type. */
export function findExecutableWarning(
  url: ParsedUrl,
  { status, headers }: Pick<FetchResponse, 'status' | 'headers'>,
): Warning | null {
  if (status >= 300) return null;
  const mediaType = headers['content-type']?.at(-1)?.split(';')[0]?.trim().toLowerCase() ?? '';
  const fileName =
    getDispositionFileName(headers['content-disposition']?.join(';') ?? '') ??
    (HTML_MEDIA_TYPES.includes(mediaType) ? '' : getPathFileName(url));

  const extension = FILE_EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? '';
  const kindByName = EXECUTABLE_KINDS.find(({ extensions }) => extensions.includes(extension));
  if (kindByName) {
    const name = formatSiteText(fileName);
    return createWarning('EXECUTABLE_DOWNLOAD', `${name} is ${kindByName.description}.`, name);
  }
  const kindByType = EXECUTABLE_KINDS.find(({ mediaTypes }) => mediaTypes.includes(mediaType));
  if (!kindByType) return null;
  return createWarning('EXECUTABLE_DOWNLOAD', `The file is ${kindByType.description}.`);
}

function getPathFileName({ pathname }: ParsedUrl): string {
  const lastSegment = pathname.slice(pathname.lastIndexOf('/') + 1);
  // A segment can end with parameters, as in "setup.exe;jsessionid=1".
  return decodePercentEscapes(lastSegment.replace(/;.*/, ''));
}
