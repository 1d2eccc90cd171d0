import { detectFtp } from './ftpDetection';

test.each([
  [300, 250, 285],
  [306, 285, 291],
  [305, 285, null],
  [200, null, 190],
  [700, 250, null],
])('20 minutes at %i W with FTP %p gives %p', (effortPowerW, currentFtpW, expectedFtpW) => {
  expect(detectFtp(effortPowerW, currentFtpW)).toBe(expectedFtpW);
});
