import { LOGO_SHAPE } from '../../constants/logo';
import { renderSvgElement } from './svgElement';

const { viewBox, cornerRadius, backgroundColor, paths } = LOGO_SHAPE;

export const LOGO = renderSvgElement(
  'svg',
  { width: 40, height: 40, viewBox },
  [
    renderSvgElement('rect', {
      width: 100,
      height: 100,
      rx: cornerRadius,
      fill: backgroundColor,
    }),
    paths.map(path => renderSvgElement('path', path)),
  ],
);
