import { PDFDict, PDFName, type PDFObject } from 'pdf-lib';

type Category = 'ExtGState' | 'Font' | 'Properties' | 'XObject';

/** A copy of a resource dictionary that can be added to without touching whatever shares the original. */
export class OwnResources {
  readonly dict: PDFDict;
  private readonly categories = new Map<Category, PDFDict>();
  private readonly names = new Map<PDFObject, PDFName>();

  constructor(shared: PDFDict) {
    this.dict = shared.clone();
  }

  /** Adds the resource under a free name, the first time that it is asked for. */
  nameFor(category: Category, resource: PDFObject): PDFName {
    const known = this.names.get(resource);
    if (known) return known;
    const entries = this.own(category);
    let number = this.names.size;
    while (entries.has(PDFName.of(`Added${number}`))) number++;
    const name = PDFName.of(`Added${number}`);
    entries.set(name, resource);
    this.names.set(resource, name);
    return name;
  }

  private own(category: Category): PDFDict {
    let entries = this.categories.get(category);
    if (!entries) {
      const shared = this.dict.lookup(PDFName.of(category));
      entries = shared instanceof PDFDict ? shared.clone() : this.dict.context.obj({});
      this.dict.set(PDFName.of(category), entries);
      this.categories.set(category, entries);
    }
    return entries;
  }
}
