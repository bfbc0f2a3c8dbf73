import sharp from 'sharp';
import { COUNTRIES } from '@/countries/catalog';
import { cover } from '@/theme/cover';

it('no flag has even one part in a hundred of a colour near the Daily Flag’s cover', async () => {
  const purple = [...Buffer.from(cover.ground.slice(1), 'hex')];
  const alike = await Promise.all(
    COUNTRIES.map(async ({ iso2, flagAsset }) => {
      const pixels = await sharp(flagAsset)
        .resize(150, 100, { fit: 'fill', kernel: 'nearest' })
        .removeAlpha()
        .raw()
        .toBuffer();
      let near = 0;
      for (let at = 0; at < pixels.length; at += 3) {
        if (Math.hypot(...purple.map((value, channel) => value - pixels[at + channel])) < 70) near++;
      }
      return near >= 150 ? [iso2] : [];
    }),
  );
  expect(alike.flat()).toEqual([]);
});
