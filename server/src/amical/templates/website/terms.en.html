{% extends "website/legal.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>Amical helps football, futsal and street football coaches arrange friendlies. It is run by {{ operator_name }} ({{ contact_link }}). By creating an account, you accept these terms.</p>

<h2>Your account</h2>
<p>Amical is free, and meant for adults who coach a team. Use your real name, describe your teams truthfully and keep your password to yourself.</p>

<h2>Your players</h2>
<p>Enter a player’s name only with their agreement, or that of a parent for a minor. A first name is enough.</p>

<h2>Fair play</h2>
<p>You are responsible for what you write. Harassment, hateful, sexual or unlawful content, advertising, impersonation and anything that endangers a child are not tolerated.</p>
<p>You can block a coach, and report a profile, an announcement or a conversation from the app. We may suspend an account that breaks these rules. To contest a suspension, write to us.</p>

<h2>Matches</h2>
<p>Amical puts coaches in touch and does not organise matches. Clubs remain responsible for the ground, supervision, insurance, licences and any declaration that their federation requires. We do not verify coaches’ identities or qualifications.</p>

<h2>The service</h2>
<p>We do our best to keep Amical available, but cannot guarantee it. You can <a href="/delete-account?language=en">delete your account</a> at any time. These terms are governed by French law.</p>
{% endblock %}
