import { colors, radii, shadows } from '../client/src/theme/tokens';

const MAX_PHONE_WIDTH = 600;

export function isPhoneWindow() {
  return window.innerWidth <= MAX_PHONE_WIDTH;
}

/**
 * Loads this page again in a phone-sized frame. Menus, sheets and the tutorial position themselves in the
 * window, so a narrow column in a wide window would misplace them.
 */
export function PhoneFrame() {
  return (
    <main style={styles.page}>
      <iframe title="Nearmark" src={window.location.href} style={styles.frame} />
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    background: colors.divider,
  },
  frame: {
    width: 390,
    height: 844,
    maxWidth: '100vw',
    maxHeight: 'calc(100vh - 24px)',
    border: 0,
    borderRadius: radii.sheet,
    background: colors.surface,
    boxShadow: shadows.raised,
  },
};
