declare module "*.svg" {
  import type { FC } from "react";
  import type { SvgProps } from "react-native-svg";

  const drawing: FC<SvgProps>;
  export default drawing;
}

declare module "intl-pluralrules";
