// Checked by the compiler alone. It reads the app against each x.ts, so x.web.ts must be able to take its place.

/** Fails when the browser's module has an export more or less, or one that the app could not use in the same way. */
type Twins<Tablet, Browser extends Tablet & Record<Exclude<keyof Browser, keyof Tablet>, never>> = Browser;

export type Checked = [
  Twins<typeof import('@/platform/closing'), typeof import('@/platform/closing.web')>,
  Twins<typeof import('@/platform/engineView'), typeof import('@/platform/engineView.web')>,
  Twins<typeof import('@/platform/files'), typeof import('@/platform/files.web')>,
  Twins<typeof import('@/platform/haptics'), typeof import('@/platform/haptics.web')>,
  Twins<typeof import('@/platform/images'), typeof import('@/platform/images.web')>,
  Twins<typeof import('@/platform/input'), typeof import('@/platform/input.web')>,
  Twins<typeof import('@/platform/ownTouches'), typeof import('@/platform/ownTouches.web')>,
  Twins<typeof import('@/platform/picker'), typeof import('@/platform/picker.web')>,
  Twins<typeof import('@/platform/printer'), typeof import('@/platform/printer.web')>,
  Twins<typeof import('@/platform/share'), typeof import('@/platform/share.web')>,
  Twins<typeof import('@/platform/signaturePad'), typeof import('@/platform/signaturePad.web')>,
  Twins<typeof import('@/platform/singleInstance'), typeof import('@/platform/singleInstance.web')>,
  Twins<typeof import('@/platform/siteData'), typeof import('@/platform/siteData.web')>,
  Twins<typeof import('@/platform/skia'), typeof import('@/platform/skia.web')>,
  Twins<typeof import('@/platform/webPage'), typeof import('@/platform/webPage.web')>,
  Twins<typeof import('@/platform/wheel'), typeof import('@/platform/wheel.web')>,
];
