{% extends "website/legal.html" %}
{% block title %}Politique de confidentialité{% endblock %}
{% block content %}
<p>{{ operator_name }} ({{ contact_link }}) est responsable du traitement de vos données. Elles servent à fournir le service auquel vous avez souscrit et, dans notre intérêt légitime, à le sécuriser. Amical ne contient ni publicité ni mesure d’audience, et ne vend aucune donnée.</p>

<h2>Ce que nous conservons</h2>
<ul>
  <li>Vos nom, e-mail, région, langue et réglages de notification, une empreinte de votre mot de passe et, si vous autorisez les notifications, le jeton de notification de votre téléphone.</li>
  <li>Vos équipes et leurs terrains&nbsp;; le nom, le numéro, les buts et les matchs joués de vos joueurs.</li>
  <li>Vos annonces, marques d’intérêt, défis, matchs, messages, alertes, notifications, blocages et signalements.</li>
  <li>Votre adresse IP, dans les journaux du serveur et pour limiter les tentatives de connexion.</li>
</ul>
<p>Nous ne demandons jamais votre numéro, vos contacts ni la position de votre téléphone. L’application garde une copie de vos listes sur votre téléphone pour fonctionner hors ligne.</p>

<h2>Qui y a accès</h2>
<ul>
  <li>Les coachs connectés voient vos nom, région, équipes, terrains, annonces et derniers résultats. Ils ne voient jamais votre e-mail ni le nom de vos joueurs&nbsp;: un adversaire voit des numéros de maillot.</li>
  <li>Quand un coach signale une conversation, nous en recevons les 20 derniers messages.</li>
  <li>Nos prestataires d’hébergement et d’e-mail traitent les données pour notre compte.</li>
  <li>La carte du profil d’un coach est chargée depuis Yandex Maps. Yandex reçoit alors votre adresse IP, des informations sur votre appareil et la zone affichée, et peut les traiter hors de l’Union européenne selon <a href="https://yandex.com/legal/confidential/">sa propre politique</a>.</li>
</ul>

<h2>Combien de temps</h2>
<p>Jusqu’à la suppression de votre compte. Les notifications sont effacées après 60 jours, les signalements après un an, et un compte jamais activé après 30 jours. Après une suppression, vos adversaires gardent la date, le lieu et le score de vos matchs, contre «&nbsp;Équipe supprimée&nbsp;». Les sauvegardes et les journaux gardent les données antérieures jusqu’à leur remplacement.</p>

<h2>Vos droits</h2>
<p>Dans l’application, vous pouvez corriger vos informations, exporter vos données et supprimer votre compte, ce que vous pouvez aussi <a href="/delete-account?language=fr">faire ici</a>. Pour vous opposer à un traitement ou le limiter, ou pour une demande concernant un joueur, écrivez à {{ contact_link }}. Vous pouvez aussi saisir la <a href="https://www.cnil.fr">CNIL</a>.</p>
{% endblock %}
