<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Development mailbox · Amical</title>
  <style>
    body { max-width: 640px; margin: 24px auto; padding: 0 16px; background: #f7f6f2; font: 15px/1.5 system-ui, sans-serif; }
    article { margin: 16px 0; padding: 4px 20px; background: #ffffff; border: 1px solid #e3e0d7; border-radius: 16px; }
    p { white-space: pre-line; overflow-wrap: anywhere; }
  </style>
</head>
<body>
  <h1>Development mailbox</h1>
  {% for mail in mails | reverse %}
  <article>
    <h2>{{ mail.subject }}</h2>
    <p>To: {{ mail.to }}</p>
    <p>{{ mail.text | urlize }}</p>
    {% for attachment in mail.attachments %}
    <details><summary>{{ attachment.filename }}</summary><p>{{ attachment.content.decode() }}</p></details>
    {% endfor %}
  </article>
  {% else %}
  <p>No mail yet. Sign up in the app, then reload this page.</p>
  {% endfor %}
</body>
</html>
