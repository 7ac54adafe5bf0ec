@font-face {
  font-family: Montserrat;
  font-weight: 500;
  font-display: swap;
  src: url("montserrat-500.woff2");
}
@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url("montserrat-700.woff2");
}

:root {
  color-scheme: light dark;
  --background: #f7f6f2;
  --surface: #ffffff;
  --border: #e3e0d7;
  --color: #17160f;
  --secondary: #655e49;
  --primary: #1b7a30;
  --primary-soft: #e4f4e7;
  --on-primary: #ffffff;
  --accent: #ffd02b;
  --danger: #c62a2f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0e0b;
    --surface: #1c1a15;
    --border: #33302a;
    --color: #f8f7f5;
    --secondary: #b9b3a1;
    --primary: #5fd378;
    --primary-soft: #16301c;
    --on-primary: #07230d;
    --danger: #ff8b8e;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--color);
  font:
    500 15px/1.55 Montserrat,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  margin: 0 0 8px;
  font-size: 24px;
  line-height: 1.25;
}
h2 {
  margin: 24px 0 4px;
  font-size: 17px;
}
p,
li {
  color: var(--secondary);
}
p,
ul {
  margin: 0 0 16px;
}
p:last-child {
  margin-bottom: 0;
}
ul {
  padding-left: 20px;
}
li {
  margin-top: 8px;
}
a {
  color: var(--primary);
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 14px;
  font-weight: 700;
}
input {
  width: 100%;
  height: 52px;
  padding: 0 14px;
  background: none;
  border: 1px solid var(--secondary);
  border-radius: 12px;
  font: inherit;
  font-size: 16px;
}

.brand {
  display: inline-flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  color: #ffffff;
  font-size: 24px;
  font-weight: 700;
  text-decoration: none;
}
.banner {
  padding: 40px 16px 88px;
  background: repeating-linear-gradient(#1b7a30 0 44px, #19712c 44px 88px);
  text-align: center;
}
.card {
  padding: 28px 24px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
}
main.card {
  width: calc(100% - 32px);
  margin: -52px auto 0;
}
.button {
  display: block;
  width: 100%;
  margin-top: 20px;
  padding: 14px 24px;
  background: var(--primary);
  border: 0;
  border-radius: 14px;
  color: var(--on-primary);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  filter: brightness(0.9);
}
.destructive {
  background: var(--danger);
}
.error {
  margin: 8px 0 0;
  color: var(--danger);
  font-size: 14px;
}
.hint {
  margin-top: 16px;
  font-size: 13px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 16px 8px 24px;
  font-size: 13px;
}
footer a {
  padding: 12px;
  color: var(--secondary);
}
