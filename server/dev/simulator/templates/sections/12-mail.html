<h2>Mail</h2>
<ul id="mail" style="white-space: pre-line"></ul>
<script>
  pollList("mail", "/mail", (mail) => [mail.text, `${mail.to} · ${mail.subject}`]);
</script>
