import { useWindowDimensions } from 'react-native';
import {
  formatPreviewQuery,
  PHONE_SAFE_AREA_INSETS,
  PHONE_VIEWPORT,
  type PreviewOptions,
} from '../previewOptions';
import './phoneFrame.css';

/** The bezel and the space around it, above and below the screen together. */
const FRAME_MARGIN_PX = 56;

/** The iframe gives the app a phone's window dimensions, and keeps its modals on the screen. */
export const PhoneFrame = ({ options }: { options: PreviewOptions }) => {
  const scale = Math.min(
    1,
    useWindowDimensions().height / (PHONE_VIEWPORT.height + FRAME_MARGIN_PX),
  );
  const query = formatPreviewQuery({ ...options, safeAreaInsets: PHONE_SAFE_AREA_INSETS });
  return (
    <aside className="phone-stage" aria-label="Phone">
      <div className="phone" style={{ scale }}>
        <iframe title="Roundout app" src={`/app${query}`} {...PHONE_VIEWPORT} />
        <div className="phone-camera" />
        <div className="phone-home-indicator" />
      </div>
    </aside>
  );
};
