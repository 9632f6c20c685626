export type ImageJobs = {
  /** One page for each JPEG or PNG. */
  imagesToPdf(input: { imagePaths: readonly string[]; outputPath: string }): void;
};
