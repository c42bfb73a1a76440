import { darkColors, lightColors, radii } from '@feltnight/theme';
import { createTheme, defaultVariantColorsResolver } from '@mantine/core';

const FONT_FAMILY = 'Outfit, system-ui, sans-serif';

const VARIANT_COLORS = {
  danger: {
    background: 'var(--color-danger-tint)',
    hover: 'color-mix(in srgb, var(--color-danger-tint), var(--color-live) 12%)',
    color: 'var(--color-danger)',
    border: '1px solid transparent',
  },
  light: {
    background: 'var(--color-accent-tint)',
    hover: 'color-mix(in srgb, var(--color-accent-tint), var(--color-primary) 12%)',
    color: 'var(--color-accent)',
    border: '1px solid transparent',
  },
  subtle: {
    background: 'transparent',
    hover: 'var(--color-raised)',
    color: 'var(--color-text-secondary)',
    border: '1px solid transparent',
  },
};

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  headings: {
    fontFamily: FONT_FAMILY,
    fontWeight: '700',
    sizes: { h1: { fontSize: '1.625rem' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1rem' } },
  },
  colors: {
    brand: [
      '#FFFBE6',
      '#FFF5C2',
      '#FFEB8F',
      '#FFE05C',
      '#FFD62E',
      '#FFCC00',
      '#EBBC00',
      '#C29B00',
      '#997A00',
      '#7A5F00',
    ],
    dark: [
      '#FFFFFF',
      '#C9CFD6',
      '#A0AAB5',
      '#8A939E',
      '#2E2E2E',
      '#242424',
      '#1A1A1A',
      '#111111',
      '#0A0A0A',
      '#000000',
    ],
  },
  primaryColor: 'brand',
  primaryShade: 5,
  autoContrast: true,
  respectReducedMotion: true,
  cursorType: 'pointer',
  radius: { sm: `${radii.sm}px`, md: `${radii.md}px`, lg: `${radii.lg}px` },
  defaultRadius: 'md',
  variantColorResolver: (input) =>
    VARIANT_COLORS[input.variant] ?? defaultVariantColorsResolver(input),
  components: {
    ActionIcon: { defaultProps: { variant: 'default', size: 44 } },
    Button: { defaultProps: { size: 'md' } },
    Checkbox: { defaultProps: { size: 'md', radius: 6 } },
    CloseButton: { defaultProps: { 'aria-label': 'Close' } },
    Combobox: { defaultProps: { shadow: 'md' } },
    Input: { defaultProps: { size: 'md' } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    },
    Menu: { defaultProps: { shadow: 'md' } },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close' },
      },
    },
    // The default, a header element, counts as a second page banner.
    ModalHeader: { defaultProps: { component: 'div' } },
    NativeSelect: { defaultProps: { size: 'md' } },
    PasswordInput: { defaultProps: { size: 'md' } },
    SegmentedControl: { defaultProps: { color: 'brand', withItemsBorders: false } },
    Select: { defaultProps: { size: 'md', comboboxProps: { keepMounted: false } } },
    Skeleton: { defaultProps: { radius: 'lg' } },
    Table: { defaultProps: { verticalSpacing: 'sm', tabularNums: true } },
    Textarea: { defaultProps: { size: 'md' } },
    TextInput: { defaultProps: { size: 'md' } },
  },
});

/** Returns the CSS value of a theme colour: `getColor('textSecondary')`. */
export function getColor(colorName) {
  return `var(${buildVariableName(colorName)})`;
}

function buildVariableName(colorName) {
  return `--color-${colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

function buildSchemeVariables(colors) {
  return {
    ...Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [buildVariableName(name), value]),
    ),
    '--mantine-color-body': colors.card,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-anchor': colors.accent,
    '--mantine-color-error': colors.danger,
    '--mantine-color-default-border': colors.border,
  };
}

export function resolveCssVariables() {
  return {
    variables: {},
    light: buildSchemeVariables(lightColors),
    dark: buildSchemeVariables(darkColors),
  };
}
