import { html, type Html } from '@/services/documents/html';
import { printColors } from '@/theme';

const WIDTH = 680;
const HEIGHT = 150;
const PLOT = { left: 60, right: WIDTH - 36, top: 20, bottom: HEIGHT - 24 };

interface Tick {
  value: number;
  label: string;
}

interface Series {
  color: string;
  isDashed?: boolean;
  /** A null point is a gap. */
  points: ({ x: number; y: number } | null)[];
}

interface LineChart {
  /** At least two for each axis. The outermost ones bound the axis. */
  xTicks: Tick[];
  yTicks: Tick[];
  series: Series[];
  /** Shaded ranges of the x axis. */
  bands?: { startX: number; endX: number; label: string }[];
}

function createScale(ticks: Tick[], startPosition: number, endPosition: number): (value: number) => number {
  const tickValues = ticks.map(({ value }) => value);
  const minValue = Math.min(...tickValues);
  const valueRange = Math.max(...tickValues) - minValue;
  return (value) => Math.round(startPosition + ((value - minValue) / valueRange) * (endPosition - startPosition));
}

/** Renders an inline SVG. The on-screen chart library renders native views, which a PDF cannot embed. */
export function renderLineChart({ xTicks, yTicks, series, bands = [] }: LineChart): Html {
  const scaleX = createScale(xTicks, PLOT.left, PLOT.right);
  const scaleY = createScale(yTicks, PLOT.bottom, PLOT.top);

  const bandShapes = bands.map(
    ({ startX, endX, label }) => html`
      <rect
        x="${scaleX(startX)}"
        y="${PLOT.top}"
        width="${Math.max(2, scaleX(endX) - scaleX(startX))}"
        height="${PLOT.bottom - PLOT.top}"
        fill="${printColors.warningContainer}"
      />
      <text x="${scaleX((startX + endX) / 2)}" y="${PLOT.top - 7}" text-anchor="middle">${label}</text>
    `,
  );
  const yAxis = yTicks.map(
    ({ value, label }) => html`
      <path d="M${PLOT.left} ${scaleY(value)}H${PLOT.right}" stroke="${printColors.divider}" />
      <text x="${PLOT.left - 10}" y="${scaleY(value) + 4}" text-anchor="end">${label}</text>
    `,
  );
  const xAxis = xTicks.map(
    ({ value, label }) => html`<text x="${scaleX(value)}" y="${HEIGHT - 6}" text-anchor="middle">${label}</text>`,
  );
  const lines = series.map(({ color, isDashed, points }) => {
    const commands = points.map(
      (point, index) => point && `${points[index - 1] ? 'L' : 'M'}${scaleX(point.x)} ${scaleY(point.y)}`,
    );
    const dotRadius = isDashed ? 1.5 : 2.5;
    const dots = points.map(
      (point) => point && html`<circle cx="${scaleX(point.x)}" cy="${scaleY(point.y)}" r="${dotRadius}" />`,
    );
    return html`
      <path
        d="${commands}"
        fill="none"
        stroke="${color}"
        stroke-width="1.75"
        stroke-linejoin="round"
        stroke-dasharray="${isDashed ? '3 3' : 'none'}"
      />
      <g fill="${color}">${dots}</g>
    `;
  });

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="11" fill="${printColors.mutedText}">
    ${[bandShapes, yAxis, xAxis, lines]}
  </svg>`;
}
