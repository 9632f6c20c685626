import { quadrantPng } from '../support/imageFixtures';
import { makePdf } from '../support/pdfFixtures';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';

test('the picture judge passes another resolution, and fails a blank page, a lost image and a wrong turn', async () => {
  const image = new Uint8Array(quadrantPng());
  const pdf = await makePdf([{ image }, {}, { image, rotation: 180 }]);
  const expected = popplerPicture(pdf, 1, 1400);
  expect(pictureDifference(popplerPicture(pdf, 1, 700), expected)).toBeNull();
  const blank = { ...expected, data: Buffer.alloc(expected.data.length, 255) };
  for (const wrong of [blank, popplerPicture(pdf, 2, 700), popplerPicture(pdf, 3, 700)])
    expect(pictureDifference(wrong, expected)).toMatch(/of the ink differs/);
});
