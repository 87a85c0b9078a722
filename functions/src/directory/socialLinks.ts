import type {SocialLink, SocialLinkKind} from '../../../src/domain/directory';

const SOCIAL_NETWORKS = new Map<
  string,
  {kind: SocialLinkKind; urlPrefix: string}
>([
  [
    'facebook-profile',
    {kind: 'facebook', urlPrefix: 'https://www.facebook.com/'},
  ],
  ['twitter-profile', {kind: 'x', urlPrefix: 'https://x.com/'}],
  ['youtube-channel', {kind: 'youtube', urlPrefix: 'https://www.youtube.com/'}],
  [
    'instagram-profile',
    {kind: 'instagram', urlPrefix: 'https://www.instagram.com/'},
  ],
  ['github-profile', {kind: 'github', urlPrefix: 'https://github.com/'}],
  ['gitlab-profile', {kind: 'other', urlPrefix: 'https://gitlab.com/'}],
]);

// Also matches `http:///`, `http//`, `http:// ` and `http://https://`.
const SCHEME_PREFIX_PATTERN = /^(?:(https?)[:/]+\s*)+/i;

// The top-level domain starts with a letter, because `URL` converts a bare
// number such as `254` to a dotted IPv4 address.
const DOTTED_HOST_PATTERN = /^([\w-]+\.)+[a-z][a-z\d-]+\.?$/;

// The league's own site is the placeholder for a team that has none.
const PLACEHOLDER_HOST_PATTERN = /(^|\.)(firstinspires|usfirst)\.org\.?$/;

/** Extracts an http or https URL from `website`, which is free text. */
export const createWebsiteLink = (website: string): SocialLink | null => {
  const scheme = SCHEME_PREFIX_PATTERN.exec(website)?.[1] ?? 'http';
  // A remark or a second URL can follow the first.
  const [address = ''] = website.replace(SCHEME_PREFIX_PATTERN, '').split(/\s/);
  const repairedUrl = `${scheme}://${address}`;
  // `URL` reads the handle `@team.name` as a host with an empty user name.
  if (address.startsWith('@') || !URL.canParse(repairedUrl)) {
    return null;
  }

  const {href, hostname, username, password} = new URL(repairedUrl);
  const isTeamHost =
    DOTTED_HOST_PATTERN.test(hostname.replace(/^www\./, '')) &&
    !PLACEHOLDER_HOST_PATTERN.test(hostname);
  return isTeamHost && !username && !password
    ? {kind: 'website', url: href}
    : null;
};

/** Returns null for a `type` that the app does not display. */
export const createProfileLink = (
  type: string,
  foreignKey: string,
): SocialLink | null => {
  const network = SOCIAL_NETWORKS.get(type);
  // `URL` encodes spaces, and preserves `@`, `/` and percent-encoded bytes.
  return network
    ? {kind: network.kind, url: new URL(network.urlPrefix + foreignKey).href}
    : null;
};

export const isWebsiteLink = ({kind}: SocialLink) => kind === 'website';
