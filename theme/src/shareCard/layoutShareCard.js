import { getAvatarColor, getInitial } from '../identity.js';
import { LOGO_PATH } from '../logo.js';
import { darkColors as colors } from '../tokens.js';
import { estimateTextWidth, fitText } from './fitText.js';

const WIDTH = 1080;
const MARGIN = 64;
const CONTENT_WIDTH = WIDTH - 2 * MARGIN;
const GAP = 22;
const PANEL_PADDING = 34;
const HEADER_HEIGHT = 218;
const HERO_HEIGHT = 250;
const ROW_HEIGHT = 104;
const TILE_HEIGHT = 138;
const FOOTER_HEIGHT = 126;
const LOGO_SIZE = 48;
const CROWN_PATH = 'M4 38 1 12l13 10L24 6l10 16 13-10-3 26zM4 42h40v5H4z';
const LABEL_STYLE = { size: 26, minSize: 18, tracking: 0.07, color: colors.gold };

// Each builder returns a list of elements. A text's `y` is its middle, and it is aligned within
// `width` from `x`.

function buildText(text, { minSize, ...style }) {
  const defaults = { weight: 700, color: colors.onDark, align: 'left', tracking: 0 };
  return [{ type: 'text', ...defaults, ...style, ...fitText(text, { ...style, minSize }) }];
}

function buildLabel(text, style) {
  return buildText(text.toUpperCase(), { ...LABEL_STYLE, ...style });
}

/** `path` lies in a box of LOGO_SIZE. */
function buildIcon(path, { size, ...style }) {
  return [{ type: 'path', path, scale: size / LOGO_SIZE, fill: colors.gold, opacity: 1, ...style }];
}

function buildRect(style) {
  return [{ type: 'rect', radius: 32, fill: colors.darkOverlay, opacity: 1, ...style }];
}

function buildCircle({ x, y, radius, fill }) {
  const size = 2 * radius;
  return buildRect({ x: x - radius, y: y - radius, width: size, height: size, radius, fill });
}

function buildAvatar(name, { x, y, radius }) {
  const box = { x: x - radius, y, width: 2 * radius, align: 'center' };
  return [
    ...buildCircle({ x, y, radius, fill: getAvatarColor(name) }),
    ...buildText(getInitial(name), {
      ...box,
      size: Math.round(radius * 0.84),
      color: colors.onPrimary,
    }),
  ];
}

function buildHeader({ overline, title }) {
  const box = { x: MARGIN, width: CONTENT_WIDTH };
  return [
    ...buildLabel(overline, { ...box, y: 82 }),
    ...buildText(title, { ...box, y: 144, size: 72, minSize: 30, weight: 800 }),
  ];
}

function buildHero({ label, name, detail }, top) {
  const center = { x: MARGIN + 108, y: top + 108 };
  const box = { x: MARGIN + 246, width: CONTENT_WIDTH - 246 };
  return [
    ...buildCircle({ ...center, radius: 108, fill: colors.gold }),
    ...buildCircle({ ...center, radius: 102, fill: colors.tableEdge }),
    ...buildAvatar(name, { ...center, radius: 94 }),
    ...buildIcon(CROWN_PATH, { x: box.x, y: top + 20, size: 26 }),
    ...buildLabel(label, { x: box.x + 38, y: top + 35, width: box.width - 38 }),
    ...buildText(name, { ...box, y: top + 104, size: 100, minSize: 32, weight: 800 }),
    ...buildText(detail, { ...box, y: top + 180, size: 32, minSize: 22, weight: 400 }),
  ];
}

function buildRow(row, top, isFirst) {
  const [x, y] = [MARGIN + PANEL_PADDING, top + ROW_HEIGHT / 2];
  const width = CONTENT_WIDTH - 2 * PANEL_PADDING;
  const nameWidth = width - 156 - estimateTextWidth(row.figure, 40) - GAP;
  const divider = { x, y: top, width, height: 2, radius: 0, fill: colors.onDark, opacity: 0.12 };
  return [
    ...(isFirst ? [] : buildRect(divider)),
    ...buildText(String(row.rank), {
      x,
      y,
      width: 60,
      size: 38,
      minSize: 22,
      color: colors.onDarkSecondary,
    }),
    ...buildAvatar(row.name, { x: x + 98, y, radius: 34 }),
    ...buildText(row.name, { x: x + 156, y, width: nameWidth, size: 40, minSize: 26 }),
    ...buildText(row.figure, { x, y, width, size: 40, align: 'right' }),
  ];
}

function buildRows(rows, top) {
  return [
    ...buildRect({ x: MARGIN, y: top, width: CONTENT_WIDTH, height: rows.length * ROW_HEIGHT }),
    ...rows.flatMap((row, index) => buildRow(row, top + index * ROW_HEIGHT, index === 0)),
  ];
}

/** The `figure` moves up beside the label when the `name` needs the whole line. */
function buildTile({ label, name, figure }, { x, y, width }) {
  const box = { x: x + PANEL_PADDING, width: width - 2 * PANEL_PADDING };
  const labelLine = { ...box, y: y + 42, size: 22 };
  const nameLine = { ...box, y: y + 90, size: 40 };
  const isFigureBesideName = estimateTextWidth(`${name}  ${figure}`, nameLine.size) <= box.width;
  const figureLine = isFigureBesideName ? nameLine : { ...labelLine, size: 28 };
  return [
    ...buildRect({ x, y, width, height: TILE_HEIGHT }),
    ...buildLabel(label, { ...labelLine, color: colors.onDarkSecondary }),
    ...buildText(name, { ...nameLine, minSize: 22 }),
    ...(figure ? buildText(figure, { ...figureLine, align: 'right', color: colors.gold }) : []),
  ];
}

/** One or two `highlights` side by side. */
function buildTiles(highlights, y) {
  const width = (CONTENT_WIDTH + GAP) / highlights.length - GAP;
  return highlights.flatMap((highlight, index) =>
    buildTile(highlight, { x: MARGIN + index * (width + GAP), y, width }),
  );
}

function buildFooter(text, y) {
  const suffixX = WIDTH - MARGIN - 96;
  const wordmarkStyle = { y, width: 110, size: 38, weight: 800 };
  return [
    ...(text
      ? buildText(text, { x: MARGIN, y, width: 700, size: 30, minSize: 22, weight: 400 })
      : []),
    ...buildIcon(LOGO_PATH, { x: suffixX - 126, y: y - 20, size: 40 }),
    ...buildText('Felt', { ...wordmarkStyle, x: suffixX - wordmarkStyle.width, align: 'right' }),
    ...buildText('night', { ...wordmarkStyle, x: suffixX, color: colors.gold }),
  ];
}

function listSections({ hero, rows, highlights }) {
  const tileRows = [highlights.slice(0, 2), highlights.slice(2, 4)];
  return [
    hero && { height: HERO_HEIGHT, build: (top) => buildHero(hero, top) },
    rows.length > 0 && {
      height: rows.length * ROW_HEIGHT + GAP,
      build: (top) => buildRows(rows, top),
    },
    ...tileRows.map(
      (tiles) =>
        tiles.length > 0 && { height: TILE_HEIGHT + GAP, build: (top) => buildTiles(tiles, top) },
    ),
  ].filter(Boolean);
}

/**
 * Returns the picture of a `card` of `@feltnight/domain/sharing`, which both apps draw as it is:
 * its size in pixels, the `gradient` from its top left to its bottom right, the `shapes` (of type
 * `rect` or `path`) in drawing order, and the `texts` above them.
 */
export function layoutShareCard(card) {
  const watermark = { x: WIDTH - 530, y: -50, size: 640, fill: colors.onDark, opacity: 0.07 };
  const elements = [...buildIcon(LOGO_PATH, watermark), ...buildHeader(card)];
  let top = HEADER_HEIGHT;
  for (const section of listSections(card)) {
    elements.push(...section.build(top));
    top += section.height;
  }
  elements.push(...buildFooter(card.footer, top + 48));
  return {
    width: WIDTH,
    height: top + FOOTER_HEIGHT,
    gradient: [colors.tableCenter, colors.tableEdge],
    shapes: elements.filter(({ type }) => type !== 'text'),
    texts: elements.filter(({ type }) => type === 'text'),
  };
}
