import fc from 'fast-check';

import {
  createProfileLink,
  createWebsiteLink,
} from '../../../functions/src/directory/socialLinks';

describe('createWebsiteLink', () => {
  it.each([
    'http://example.org/',
    'https://www.example.org/Robots?year=2026#pit',
    'https://example.org/@foxes',
    'https://campusfirst.org/',
    'https://example.org/firstinspires.org',
  ])('keeps %s unchanged', url => {
    expect(createWebsiteLink(url)).toEqual({kind: 'website', url});
  });

  it.each([
    ['http:///example.org', 'http://example.org/'],
    ['https:/example.org', 'https://example.org/'],
    ['https//example.org', 'https://example.org/'],
    ['http:// www.example.org', 'http://www.example.org/'],
    ['http://https://example.org', 'https://example.org/'],
    ['HTTPS://Example.ORG/Pit', 'https://example.org/Pit'],
    ['www.example.org/foxes', 'http://www.example.org/foxes'],
    ['httpfoxes.example.org', 'http://httpfoxes.example.org/'],
    ['http://example.org or http://example.com', 'http://example.org/'],
  ])('repairs %s to %s', (website, expectedUrl) => {
    expect(createWebsiteLink(website).url).toBe(expectedUrl);
  });

  it.each([
    ['the league site', 'http://www.firstinspires.org/'],
    ['the former league site', 'usfirst.org/robots'],
    ['a remark', 'Coming Soon'],
    ['a remark with a full stop', 'St. Anne robotics'],
    ['a scheme alone', 'http://'],
    ['a host with no dot', 'http://N/A'],
    ['a host whose only dot follows www', 'http://www.foxes#12.org'],
    ['a bare number', 'http://1234'],
    ['an e-mail address', 'coach@example.org'],
    ['an e-mail address after a scheme', 'http://coach@example.org'],
    ['a mailto URL', 'mailto:coach@example.org'],
    ['a password', 'http://:secret@example.org'],
    ['a social handle', 'http://@gear.foxes'],
    ['an FTP URL', 'ftp://example.org'],
    ['a file URL', 'file:///home/index.html'],
  ])('rejects %s', (_description, website) => {
    expect(createWebsiteLink(website)).toBeNull();
  });

  it('returns null or an http or https URL for any text', () => {
    const fragment = fc.oneof(fc.string(), fc.domain(), fc.webUrl());
    fc.assert(
      fc.property(fc.array(fragment, {maxLength: 3}), fragments => {
        expect([
          null,
          {kind: 'website', url: expect.stringMatching(/^https?:\/\/\S+$/)},
        ]).toContainEqual(createWebsiteLink(fragments.join('')));
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('createProfileLink', () => {
  it.each([
    ['facebook-profile', 'facebook', 'https://www.facebook.com/foxes'],
    ['twitter-profile', 'x', 'https://x.com/foxes'],
    ['youtube-channel', 'youtube', 'https://www.youtube.com/foxes'],
    ['instagram-profile', 'instagram', 'https://www.instagram.com/foxes'],
    ['github-profile', 'github', 'https://github.com/foxes'],
    ['gitlab-profile', 'other', 'https://gitlab.com/foxes'],
  ])('maps %s to the kind %s', (type, kind, url) => {
    expect(createProfileLink(type, 'foxes')).toEqual({kind, url});
  });

  it.each([
    ['@foxes', '@foxes'],
    ['c/foxes', 'c/foxes'],
    ['gear foxes', 'gear%20foxes'],
    ['rob%C3%B4', 'rob%C3%B4'],
  ])('encodes the key %s as %s', (foreignKey, expectedPath) => {
    expect(createProfileLink('youtube-channel', foreignKey).url).toBe(
      `https://www.youtube.com/${expectedPath}`,
    );
  });

  it('ignores an unknown type', () => {
    expect(createProfileLink('periscope-profile', 'foxes')).toBeNull();
  });
});
