{% load i18n %}
<div class="paper-preview">
  {% for section in sections %}
  <h3>{{ section.name }} · {{ section.timeMin }} {% translate "min" %}</h3>
  {% for question in section.questions %}
  <article>
    {% ifchanged question.passage %}{% if question.passage %}
    <blockquote lang="ja">{{ question.passage|linebreaksbr }}</blockquote>
    {% endif %}{% endifchanged %}
    <p><b>{{ question.id }}</b> {{ question.stem|linebreaksbr }}</p>
    <ol>
      {% for option in question.options %}
      <li>
        {% if forloop.counter0 == question.answerIndex %}
        <mark>{{ option }} ✓</mark>
        {% else %}{{ option }}{% endif %}
      </li>
      {% endfor %}
    </ol>
    <p class="quiet">{{ question.explanation|linebreaksbr }}</p>
  </article>
  {% endfor %}{% endfor %}
</div>
