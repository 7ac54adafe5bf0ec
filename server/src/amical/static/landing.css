.container {
  width: min(100% - 48px, 1080px);
  margin-inline: auto;
}

.pitch {
  overflow: hidden;
  padding: 24px 0 64px;
  background:
    repeating-linear-gradient(#ffffff0a 0 72px, transparent 72px 144px),
    linear-gradient(#1b7a30, #0d3517);
  color: #ffffff;
}
.pitch nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.language {
  padding: 12px 16px;
  border: 1px solid #ffffff59;
  border-radius: 14px;
  color: #ffffff;
  font-size: 13px;
  font-weight: 700;
  text-decoration: none;
}
.hero {
  display: grid;
  gap: 16px 64px;
  align-items: center;
}
.hero h1 {
  margin-bottom: 16px;
  font-size: clamp(32px, 5.4vw, 60px);
  line-height: 1.12;
  letter-spacing: -0.02em;
}
.hero em {
  color: var(--accent);
  font-style: normal;
}
.hero p {
  color: #e4f4e7;
  font-size: clamp(15px, 1.8vw, 19px);
}
.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 28px;
}
.stores .button {
  flex: 1 1 220px;
  margin: 0;
  padding-inline: 16px;
  background: var(--accent);
  color: #17160f;
}

.illustration {
  position: relative;
  display: grid;
  place-items: center;
  height: clamp(330px, 40vw, 480px);
}
.illustration > svg {
  position: absolute;
  height: 84%;
  overflow: visible;
  fill: none;
  stroke: #ffffff38;
  stroke-width: 0.7;
}
.fixture {
  position: relative;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px 4px;
  justify-items: center;
  width: min(100%, 440px);
  padding: 1.4em 0.6em;
  background: #ffffff;
  border-radius: 16px;
  box-shadow: 0 20px 44px #00000059;
  color: #655e49;
  font-size: clamp(12px, 3.4vw, 16px);
  text-align: center;
  white-space: nowrap;
  rotate: -3deg;
}
.fixture svg {
  width: 4em;
}
.fixture b {
  display: block;
  color: #17160f;
}
.kickoff {
  padding-top: 0.6em;
}
.kickoff b {
  font-size: 2.1em;
  line-height: 1.2;
}
.badge {
  grid-column: 1 / -1;
  padding: 4px 12px;
  background: #e4f4e7;
  border-radius: 8px;
  color: #1b7a30;
  font-weight: 700;
}

.steps h2 {
  margin: 56px 0 24px;
  font-size: clamp(22px, 3vw, 32px);
  line-height: 1.25;
}
.steps ol {
  display: grid;
  gap: 16px;
  margin: 0;
  padding: 0;
  list-style: none;
  counter-reset: step;
}
.steps li {
  margin: 0;
}
.steps li::before {
  content: counter(step);
  counter-increment: step;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  background: var(--primary-soft);
  border-radius: 12px;
  color: var(--primary);
  font-size: 20px;
  font-weight: 700;
}
.steps h3 {
  margin: 16px 0 4px;
  color: var(--color);
  font-size: 17px;
}
.privacy {
  margin-top: 16px;
  padding: 28px 24px;
  background: #1d2f4a;
  border-radius: 16px;
  color: #ffffff;
}
.privacy h2 {
  margin-top: 0;
}
.privacy p {
  color: #d5deec;
}

@media (min-width: 860px) {
  .hero {
    grid-template-columns: 6fr 5fr;
  }
  .illustration {
    order: 1;
  }
  .stores .button {
    max-width: 280px;
  }
  .steps ol {
    grid-template-columns: repeat(3, 1fr);
  }
}
