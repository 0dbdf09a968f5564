import { fireEvent, render, screen } from '@testing-library/react-native';
import { Line, Scatter } from 'victory-native';
import { RatingLines } from '../RatingLines';

function renderFootwork(ratings: (number | null)[]) {
  const weeks = ratings.map((footwork, weekIndex) => ({
    weekStartMs: weekIndex,
    footwork,
    attack: null,
    defence: null,
  }));
  render(<RatingLines weeks={weeks} />);
  const chartContainer = screen.root.find((element) => element.props.onLayout !== undefined);
  fireEvent(chartContainer, 'layout', { nativeEvent: { layout: { width: 320, height: 120 } } });
}

/** Returns the SVG command letters of the first path that a `Line` or `Scatter` draws. */
function getPathCommands(type: typeof Line | typeof Scatter): string {
  const [series] = screen.root.findAllByType(type);
  const { path } = series!.find((element) => element.props.path !== undefined).props;
  return path.toSVGString().replace(/[^A-Z]/g, '');
}

describe('RatingLines', () => {
  it('breaks the line at a week without a rating', () => {
    renderFootwork([3, 4, null, 2, 5]);

    expect(getPathCommands(Line)).toBe('MLML');
  });

  it('draws a point for a week that has no rated neighbour', () => {
    renderFootwork([null, 3, null]);

    expect(getPathCommands(Scatter)).toMatch(/^M[^M]+Z$/);
  });
});
