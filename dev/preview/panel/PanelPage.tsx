import { darkColors, lightColors, type ThemeColors } from '../../../src/constants/theme';
import type { PreviewOptions } from '../previewOptions';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import './panelPage.css';

/** The app's colours as CSS variables, such as --textMuted. */
const COLOR_VARIABLES = Object.fromEntries(
  (Object.keys(lightColors) as Array<keyof ThemeColors>).map(name => [
    `--${name}`,
    `light-dark(${lightColors[name]}, ${darkColors[name]})`,
  ]),
);

interface PanelPageProps {
  options: PreviewOptions;
  showsPhone: boolean;
}

export const PanelPage = ({ options, showsPhone }: PanelPageProps) => (
  <div className="panel-page" style={COLOR_VARIABLES}>
    {showsPhone && <PhoneFrame options={options} />}
    <ControlPanel controlBaseUrl={options.controlBaseUrl} />
  </div>
);
