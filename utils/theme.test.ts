import { PALETTES } from "./theme";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

describe.each(Object.entries(PALETTES))("%s", (_name, palette) => {
  test.each(["ink", "muted", "accent", "warning", "error"])(
    "%s text keeps 4.5:1 on every ground",
    (tone) => {
      const grounds = [
        palette.page,
        palette.card,
        palette[`${tone}Wash`] ?? palette.errorWash,
      ];
      for (const ground of grounds)
        expect(contrast(palette[tone], ground)).toBeGreaterThanOrEqual(4.5);
      expect(
        contrast(PALETTES.dark[tone], palette.answerCard),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("a button's label keeps 4.5:1 and a field's outline 3:1", () => {
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
