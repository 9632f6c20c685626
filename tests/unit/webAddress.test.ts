import { acceptAddress, secureFormOf, webAddressOf, withoutCredentials } from '@/domain/webAddress';
import { capturedName } from '@/domain/webSnapshot';

// The class that Expo installs on tablets knows no Unicode, and is not a browser's.
describe.each([
  ['a browser', URL],
  ['a tablet', jest.requireActual('whatwg-url-minimum').URL],
])('in %s', (_name, urlClass) => {
  const original = URL;
  beforeAll(() => void (globalThis.URL = urlClass));
  afterAll(() => void (globalThis.URL = original));

  test.each([
    ['example.com/a', 'https://example.com/a'],
    ['  HTTPS://Example.COM/Path?Q=1#Top\n', 'https://example.com/Path?Q=1#Top'],
    ['\u200eWww.Example.com', 'https://www.example.com/'],
    ['http://example.com:80/', 'https://example.com/'],
    ['example.com:443', 'https://example.com/'],
    ['nas:8080/a b', 'https://nas:8080/a%20b'],
    ['//example.com', 'https://example.com/'],
    ['example.com/?next=ftp://a', 'https://example.com/?next=ftp://a'],
    ['BÜcher.example/ä', 'https://xn--bcher-kva.example/%C3%A4'],
    ['[2001:db8::1]:81', 'https://[2001:db8::1]:81/'],
  ])('%j is first tried as %s', (typed, tried) => {
    expect(secureFormOf(acceptAddress(typed)).href).toBe(tried);
  });

  test.each([
    [' ', 'Enter a web address'],
    ['JavaScript:alert(1)', 'Only http and https'],
    ['file:///a.pdf', 'Only http and https'],
    ['two words', "isn't a web address"],
    ['example,com', "isn't a web address"],
    ['https://', "isn't a web address"],
    ['me@example.com', 'without a user name'],
    ['a'.repeat(9000), 'too long'],
  ])('%# is refused', (typed, message) => {
    expect(() => acceptAddress(typed)).toThrow(message);
  });

  test("a link's password is not recorded", () => {
    expect(withoutCredentials(webAddressOf('https://me:secret@example.com/a?b#c'))).toBe(
      'https://example.com/a?b#c',
    );
  });

  test.each([
    ['\u200b \n', 'example.com.pdf'],
    ['../a: "b" <c>|d*?', '__a_ _b_ _c__d__.pdf'],
    ['Report.PDF', 'Report.pdf'],
    ['a'.repeat(300), `${'a'.repeat(146)}.pdf`],
  ])('title %# gives a clean name', (title, name) => {
    expect(capturedName(title, 'https://example.com/a')).toBe(name);
  });
});
