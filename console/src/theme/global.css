@font-face {
  font-family: Outfit;
  font-weight: 400;
  font-display: swap;
  src: url('@feltnight/theme/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 500;
  font-display: swap;
  src: url('@feltnight/theme/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 600;
  font-display: swap;
  src: url('@feltnight/theme/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url('@feltnight/theme/fonts/Outfit-Bold.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 800;
  font-display: swap;
  src: url('@feltnight/theme/fonts/Outfit-ExtraBold.ttf');
}

/* A focused field scrolls clear of the narrow layout's header and of a form's action bar. A `:has`
   condition here would search the whole page after every change to it. */
html {
  scroll-padding-block: 72px 140px;
}

body {
  background: var(--color-background);
}

p,
li {
  --mantine-text-wrap: pretty;
  text-wrap-style: pretty;
}

.mantine-focus-auto:focus-visible,
a:focus-visible {
  outline-color: var(--color-accent);
}

.mantine-Button-root {
  --button-height-md: 44px;
  --button-padding-x-md: 18px;
  font-size: 0.9375rem;
  font-weight: 700;
}

.mantine-Input-wrapper {
  --input-height-md: 44px;
}

/* Mantine's yellow is too faint on white, and it gives an invalid field no focus style. */
:root .mantine-Input-wrapper[data-variant] {
  --input-bd-focus: var(--color-accent);
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

/* Mantine's red placeholder in an invalid field reads as a typed value. */
.mantine-Input-input::placeholder {
  color: var(--color-text-secondary);
}

.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

.mantine-Modal-content {
  border: 1px solid var(--color-border);
}

.mantine-Modal-title {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
}

/* Mantine's own background is that of the tiles and fields that a menu covers. */
[data-mantine-color-scheme='dark'] .mantine-Menu-dropdown {
  background: var(--mantine-color-dark-5);
}

.mantine-SegmentedControl-root,
.mantine-Tabs-list {
  gap: 0;
  padding: 3px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
}

.mantine-Tabs-tab {
  flex: 1;
  min-height: 44px;
  padding: 0;
  border-radius: var(--mantine-radius-sm);
  font-size: 0.9375rem;
}

.mantine-SegmentedControl-label,
.mantine-Tabs-tab {
  font-weight: 600;
}

:is(.mantine-SegmentedControl-label, .mantine-Tabs-tab):not([data-active]) {
  color: var(--color-text-secondary);
}

.mantine-Checkbox-input:not(:checked),
.mantine-RadioIndicator-indicator:not([data-checked]) {
  border-color: var(--color-text-secondary);
}

.mantine-Table-table {
  --table-border-color: var(--color-border);
}

thead th,
thead .mantine-Table-th,
.label {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.tabular {
  font-variant-numeric: tabular-nums;
}

.two-lines {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.plain-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

/* For rows of long lists, where a Mantine button in each takes too long to mount. */
:where(.plain-button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
  touch-action: manipulation;
}

.plain-button:focus-visible {
  outline: 2px solid var(--color-accent);
}
