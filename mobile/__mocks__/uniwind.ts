// Its styles and colours come from Metro, so here every class is empty and every colour the same.
const COLOUR = '#808080';

export const Uniwind = { setTheme() {}, updateInsets() {} };
export const useUniwind = () => ({ theme: 'dark' });
export const useResolveClassNames = () => ({});
export const useCSSVariable = (names: string | string[]) =>
  Array.isArray(names) ? names.map(() => COLOUR) : COLOUR;
export const withUniwind = <Component>(component: Component) => component;
