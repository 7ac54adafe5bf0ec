<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Amical</title>
  <style>
    :root {
      color-scheme: light dark;
      --background: #f7f6f2; --surface: #ffffff; --border: #e3e0d7; --color: #17160f;
      --secondary: #655e49; --primary: #1b7a30; --on-primary: #ffffff; --danger: #c62a2f;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0f0e0b; --surface: #1c1a15; --border: #33302a; --color: #f8f7f5;
        --secondary: #b9b3a1; --primary: #5fd378; --on-primary: #07230d; --danger: #ff8b8e;
      }
    }
    * { box-sizing: border-box; }
    body { margin: 0; background: var(--background); color: var(--color); font: 500 16px/1.5 Montserrat, system-ui, sans-serif; }
    header { display: flex; gap: 12px; align-items: center; justify-content: center; padding: 40px 16px 88px; background: repeating-linear-gradient(#1b7a30 0 44px, #19712c 44px 88px); color: #ffffff; font-size: 24px; font-weight: 700; }
    main { width: min(100% - 32px, {% block width %}440px{% endblock %}); margin: -52px auto 32px; padding: 28px 24px; background: var(--surface); border: 1px solid var(--border); border-radius: 16px; overflow-wrap: break-word; }
    h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
    h2 { margin: 24px 0 4px; font-size: 17px; }
    p, li { color: var(--secondary); }
    p { margin: 0 0 16px; }
    a { color: var(--primary); }
    label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 600; }
    input { width: 100%; height: 52px; padding: 0 14px; background: none; border: 1px solid var(--secondary); border-radius: 12px; font: inherit; }
    .button { display: block; width: 100%; margin-top: 20px; padding: 14px; background: var(--primary); border: 0; border-radius: 14px; color: var(--on-primary); font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
    .error { margin: 8px 0 0; color: var(--danger); font-size: 14px; }
  </style>
</head>
<body>
  <header>
    <svg width="40" height="40" viewBox="0 0 40 40" aria-hidden="true">
      <rect width="40" height="40" rx="11" fill="#ffd02b"/>
      <g transform="translate(8 8)" fill="none" stroke="#0d3517" stroke-width="1.7" stroke-linejoin="round">
        <circle cx="12" cy="12" r="10"/>
        <path d="M12 7.6l4.2 3-1.6 5H9.4l-1.6-5z" fill="#0d3517"/>
        <path d="M12 7.6V2M16.2 10.6l5.3-1.7M14.6 15.6l3.3 4.5M9.4 15.6l-3.3 4.5M7.8 10.6L2.5 8.9"/>
      </g>
    </svg>
    Amical
  </header>
  <main>
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
