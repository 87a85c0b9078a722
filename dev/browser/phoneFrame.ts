import './phoneFrame.css';

const MAX_PHONE_WIDTH = 600;

export const isDesktopWindow = () => window.innerWidth > MAX_PHONE_WIDTH;

/**
 * Loads the preview again in a phone-sized iframe. A narrow container would not
 * do: `Dimensions` and the safe area frame report the window's size.
 */
export const renderPhoneFrame = () => {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Pitcard';
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
};
