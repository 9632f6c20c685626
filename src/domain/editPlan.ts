import type { Annotation } from './annotations';
import type { PageGeometry, Rect, Rotation } from './pageGeometry';

/** A JPEG or PNG file that stands in for all of a page's content. The page keeps its own annotations. */
export interface PagePicture {
  path: string;
  /** Where it lies in page space, upright there. */
  rect: Rect;
}

/** A page of a stored file. A file never changes under its path, so the engine may keep it open. */
export interface PageSource {
  path: string;
  pageIndex: number;
  picture?: PagePicture;
}

export interface PlanPage {
  /** Stays the same when the page moves or turns. */
  id: string;
  /** A page of a stored file, or the geometry of a blank one. */
  source: PageSource | { blank: PageGeometry };
  /** Added to the source's own rotation. */
  rotation: Rotation;
  /** The other document of the library that it was inserted from. */
  origin?: { name: string; pageCount: number };
}

export interface Bookmark {
  id: string;
  pageId: string;
  label: string;
  createdAt: number;
}

/** A document as it is being edited. It is never changed in place, so an operation's inverse is the plan before it. */
export interface EditPlan {
  /** The file whose outline, forms and properties the saved document keeps. */
  main: { path: string; pageCount: number };
  pages: readonly PlanPage[];
  /** In drawing order. */
  annotations: readonly Annotation[];
  bookmarks: readonly Bookmark[];
}

export function isStored(source: PlanPage['source']): source is PageSource {
  return 'path' in source;
}

/** Every page of a file, with its index as its id. */
export function pagesOf({ path, pageCount }: EditPlan['main']): PlanPage[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    id: String(pageIndex),
    source: { path, pageIndex },
    rotation: 0,
  }));
}

/** The pages are those of the main file, as they are there. */
export function hasMainPages({ main, pages }: Pick<EditPlan, 'main' | 'pages'>): boolean {
  return (
    pages.length === main.pageCount &&
    pages.every(
      ({ source, rotation }, index) =>
        isStored(source) &&
        source.path === main.path &&
        source.pageIndex === index &&
        !source.picture &&
        rotation === 0,
    )
  );
}

export function signatureImagesOf(annotations: readonly Annotation[]): string[] {
  return annotations.flatMap((annotation) => (annotation.type === 'signature' ? annotation.imagePath : []));
}

/** Every file that is needed to show or save the plan. */
export function filesOf({ main, pages, annotations }: EditPlan): string[] {
  const paths = new Set([main.path, ...signatureImagesOf(annotations)]);
  for (const { source } of pages) {
    if (!isStored(source)) continue;
    paths.add(source.path);
    if (source.picture) paths.add(source.picture.path);
  }
  return [...paths];
}
