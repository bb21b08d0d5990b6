<h2>Push</h2>
<ul id="push"></ul>
<script>
  pollList("push", "/push", (push) => [`${push.title}: ${push.body}`, `${push.data.route} · ${new Date(push.sentAt).toLocaleTimeString()}`]);
</script>
