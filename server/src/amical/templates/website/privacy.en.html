{% extends "website/legal.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>{{ operator_name }} ({{ contact_link }}) is the controller of your data. We use it to provide the service that you signed up for and, in our legitimate interest, to keep it safe. Amical has no advertising or analytics, and sells nothing about you.</p>

<h2>What we store</h2>
<ul>
  <li>Your name, e-mail address, region, language, notification settings, a hash of your password and, if you allow notifications, your phone’s notification token.</li>
  <li>Your teams and their grounds; your players’ names, numbers, goals and matches played.</li>
  <li>Your announcements, interests, challenges, matches, messages, alerts, notifications, blocks and reports.</li>
  <li>Your IP address, in the server’s logs and to limit sign-in attempts.</li>
</ul>
<p>We never ask for your phone number, contacts or phone’s location. The app keeps a copy of your lists on your phone for offline use.</p>

<h2>Who sees it</h2>
<ul>
  <li>Signed-in coaches see your name, region, teams, grounds, announcements and recent results. They never see your e-mail address or your players’ names: an opponent sees shirt numbers.</li>
  <li>When a coach reports a conversation, we receive its last 20 messages.</li>
  <li>Our hosting and e-mail providers process data on our behalf.</li>
  <li>The map on a coach’s profile is loaded from Yandex Maps. Yandex then receives your IP address, details of your device and the area shown, and may process them outside the European Union under <a href="https://yandex.com/legal/confidential/">its own policy</a>.</li>
</ul>

<h2>For how long</h2>
<p>Until you delete your account. Notifications are erased after 60 days, reports after a year, and an account that was never activated after 30 days. After a deletion, your opponents keep the date, place and score of your matches, against “Deleted team”. Backups and logs keep earlier data until they are replaced.</p>

<h2>Your rights</h2>
<p>In the app, you can correct your details, export your data and delete your account, which you can also <a href="/delete-account?language=en">do here</a>. To object to or restrict a use of your data, or for a request about a player, write to {{ contact_link }}. You can also complain to the <a href="https://www.cnil.fr">CNIL</a>.</p>
{% endblock %}
