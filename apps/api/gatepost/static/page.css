@font-face {
  font-family: "Nunito Sans";
  font-weight: 800;
  font-display: swap;
  src: url("nunito-sans-800.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #f7f4f0;
  --surface: #ffffff;
  --border: #e6e0d7;
  --foreground: #1a1613;
  --foreground-muted: #68615a;
  --accent-text: #a34a00;
  --success: #0a6e38;
  --success-tint: #ddf5e7;
  --info: #1d56a8;
  --info-tint: #e1edfd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0d0d;
    --surface: #1a1a1a;
    --border: #303030;
    --foreground: #f5f5f5;
    --foreground-muted: #9a9a9a;
    --accent-text: #ff9a3d;
    --success: #2fcb74;
    --success-tint: #12301f;
    --info: #7db4ff;
    --info-tint: #15263d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 430px;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--foreground);
  font:
    14px/20px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
dd,
.brand,
.banner,
.overline,
.passcode {
  font-family: "Nunito Sans", system-ui, sans-serif;
  font-weight: 800;
}

h1,
dd,
.hint {
  text-wrap: balance;
}

h1 {
  font-size: 28px;
  line-height: 34px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
  font-size: 20px;
}

.card {
  overflow: hidden;
  border-radius: 24px;
  background: var(--surface);
}

.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 20px;
  background: linear-gradient(120deg, #f5821f, #ffae57);
  color: #1a0e02;
}

.qr {
  display: block;
  margin: 20px auto 16px;
  border-radius: 20px;
}

.overline {
  color: var(--foreground-muted);
  font-size: 12px;
  letter-spacing: 0.6px;
  text-align: center;
  text-transform: uppercase;
}

.passcode {
  color: var(--accent-text);
  font-size: 40px;
  line-height: 46px;
  letter-spacing: 6px;
  text-align: center;
}

.details {
  position: relative;
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 10px 16px;
  margin-top: 16px;
  padding: 20px;
  border-top: 2px dashed var(--border);
}

.details::before,
.details::after {
  content: "";
  position: absolute;
  top: -13px;
  left: -12px;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--background);
}

.details::after {
  right: -12px;
  left: auto;
}

dt {
  color: var(--foreground-muted);
}

dd {
  font-size: 16px;
  text-align: right;
}

.pill {
  padding: 4px 10px;
  border-radius: 99px;
  font-size: 12px;
}

.active {
  background: var(--success-tint);
  color: var(--success);
}

.upcoming {
  background: var(--info-tint);
  color: var(--info);
}

.hint,
.message p {
  margin-top: 16px;
  color: var(--foreground-muted);
  text-align: center;
}

.message {
  padding: 40px 20px;
  text-align: center;
}
