// An ESLint rule: what a member reads comes from the catalogue in src/utils/text.

const SENTENCE = /^\s*\p{Lu}[\p{Ll}’]*,? [\p{Ll}§]|\p{Ll}{2} \p{Ll}+ \p{Ll}{2}|§ \p{Ll}{3}/u;
const WORD = /\p{Lu}\p{Ll}|\p{Ll}{3}/u;
/** Of props and properties that are shown or read out. */
const SHOWN =
  /^(aria-label|alt|caption|consequence|detail|error|facts|hint|label|message|placeholder|subject|text|title|\w+(Label|Title))$/;
const SHOWS = /^(toast|toastError|dotted|paragraphs|Alert\.alert)$/;
/** These speak to the operator, the programmer or the database. */
const UNSHOWN = /Error$|Failure$|^(steppedJob)$|(^|\.)(log|describe|meta|select|innerJoin|leftJoin|selectFrom|where)$/;
const PROTOCOL = /^Bearer |distinct from$/;
const PASSING = /^(ConditionalExpression|LogicalExpression|TemplateLiteral|JSXExpressionContainer)$/;

exports.noSentences = {
  meta: { messages: { inline: 'Put “{{text}}” into the catalogue in src/utils/text, and word it with t.' } },
  create(context) {
    const nameOf = node => context.sourceCode.getText(node);

    /** Where even a single word is meant for a reader. */
    function isShown(node) {
      const { parent } = node;
      if (PASSING.test(parent.type)) return parent.test !== node && isShown(parent);
      if (parent.type === 'JSXAttribute') return SHOWN.test(nameOf(parent.name));
      if (parent.type === 'Property') return parent.value === node && SHOWN.test(nameOf(parent.key));
      return parent.callee ? SHOWS.test(nameOf(parent.callee)) : /^JSX(Element|Fragment)$/.test(parent.type);
    }

    function isForPrograms(node) {
      const { parent } = node;
      if (parent.type === 'TaggedTemplateExpression') return !nameOf(parent.tag).startsWith('markup');
      if (parent.type === 'Property' && /^(name|sequence|rel)$/.test(nameOf(parent.key)))
        return !/^\p{Lu}/u.test(node.value);
      const call = context.sourceCode
        .getAncestors(node)
        .findLast(each => each.callee || each.type.includes('Function'));
      return UNSHOWN.test(call?.callee ? nameOf(call.callee) : '');
    }

    function check(node, written) {
      // Styles, tags and keys are no words.
      const text = written.replace(/<style>[^]*?<\/style>|<[^>]*>|\b\w+(\.[\w§]+)+/g, '\n');
      if ((isShown(node) ? WORD : SENTENCE).test(text) && !PROTOCOL.test(text) && !isForPrograms(node))
        context.report({ node, messageId: 'inline', data: { text: text.trim().slice(0, 40) } });
    }

    return {
      JSXText: node => check(node, node.value),
      Literal: node => typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: node => check(node, node.quasis.map(part => part.value.cooked).join('§')),
    };
  },
};
