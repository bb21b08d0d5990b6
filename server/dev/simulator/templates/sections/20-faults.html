<h2>Faults</h2>
<ul>
  {% for gateway, fault in faults.items() %}
  <li>
    <form onchange="sendJson('PUT', '/faults/{{ gateway }}', { mode: mode.value, delayMs: Number(delayMs.value) })">
      <small>{{ gateway }}</small>
      <select name="mode" aria-label="{{ gateway }} mode">
        {% for mode in fault_modes %}
        <option {% if mode == fault.mode %}selected{% endif %}>{{ mode }}</option>
        {% endfor %}
      </select>
      <label><input name="delayMs" type="number" value="{{ fault.delay_ms }}" /> ms</label>
    </form>
  </li>
  {% endfor %}
</ul>
