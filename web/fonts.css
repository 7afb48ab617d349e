@font-face {
  font-family: 'Pretendard Std';
  font-weight: 400;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2');
}
@font-face {
  font-family: 'Pretendard Std';
  font-weight: 500;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Medium.woff2');
}
@font-face {
  font-family: 'Pretendard Std';
  font-weight: 600;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2');
}
@font-face {
  font-family: 'Pretendard Std';
  font-weight: 700;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2');
}
