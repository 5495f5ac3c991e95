export const PHONE_SIZES = [
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: 'standard', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 26 } },
  { name: 'large', viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];
