declare module "*.svg" {
  import type { FC } from "react";
  import type { SvgProps } from "react-native-svg";

  const drawing: FC<SvgProps>;
  export default drawing;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}

declare module "intl-pluralrules";
