{% extends "website/legal.html" %}
{% block title %}Conditions d’utilisation{% endblock %}
{% block content %}
<p>Amical aide les coachs de football, de futsal et de foot de rue à organiser des matchs amicaux. Le service est édité par {{ operator_name }} ({{ contact_link }}). En créant un compte, vous acceptez ces conditions.</p>

<h2>Votre compte</h2>
<p>Amical est gratuit et s’adresse aux adultes qui encadrent une équipe. Utilisez votre vrai nom, décrivez fidèlement vos équipes et gardez votre mot de passe pour vous.</p>

<h2>Vos joueurs</h2>
<p>Ne saisissez le nom d’un joueur qu’avec son accord, ou celui d’un parent s’il est mineur. Un prénom suffit.</p>

<h2>Fair-play</h2>
<p>Vous êtes responsable de ce que vous écrivez. Le harcèlement, les contenus haineux, sexuels ou illicites, la publicité, l’usurpation d’identité et tout ce qui met un enfant en danger ne sont pas tolérés.</p>
<p>Depuis l’application, vous pouvez bloquer un coach et signaler un profil, une annonce ou une conversation. Nous pouvons suspendre un compte qui enfreint ces règles. Pour contester une suspension, écrivez-nous.</p>

<h2>Les matchs</h2>
<p>Amical met les coachs en relation et n’organise pas les matchs. Les clubs restent responsables du terrain, de l’encadrement, des assurances, des licences et des déclarations exigées par leur fédération. Nous ne vérifions ni l’identité ni les diplômes des coachs.</p>

<h2>Le service</h2>
<p>Nous faisons de notre mieux pour qu’Amical reste disponible, sans pouvoir le garantir. Vous pouvez <a href="/delete-account?language=fr">supprimer votre compte</a> à tout moment. Ces conditions relèvent du droit français.</p>
{% endblock %}
