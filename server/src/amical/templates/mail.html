<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f7f6f2;color:#17160f;font-family:Montserrat,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
    <tr>
      <td style="padding:20px 28px;background:#1b7a30;border-radius:16px 16px 0 0;color:#ffffff;font-size:22px;font-weight:700">
        Amical<span style="color:#ffd02b">.</span>
      </td>
    </tr>
    <tr>
      <td style="padding:28px;background:#ffffff;border-radius:0 0 16px 16px;font-size:15px;line-height:23px">
        <h1 style="margin:0 0 16px;font-size:20px;line-height:26px">{{ subject }}</h1>
        {% for paragraph in paragraphs %}
        <p style="margin:0 0 12px;white-space:pre-line">{{ paragraph }}</p>
        {% endfor %}
        {% if link %}
        <p style="margin:24px 0">
          <a href="{{ link.url }}" style="display:inline-block;padding:15px 24px;background:#1b7a30;border-radius:14px;color:#ffffff;font-weight:700;text-decoration:none">{{ link.label }}</a>
        </p>
        {% endif %}
        {% if footnote %}
        <p style="margin:0;color:#655e49;font-size:13px;line-height:19px">{{ footnote }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td align="center" style="padding:16px;color:#655e49;font-size:12px">{{ tagline }}</td>
    </tr>
  </table>
</body>
</html>
