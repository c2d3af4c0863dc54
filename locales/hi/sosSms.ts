/** `sosContact` and `sosOperator` must match the DLT templates that are registered under those keys. */
export const sosSms = {
  sosContact: '{{name}} ने Tipahi राइड ({{regNumber}}) से SOS भेजा है। उन्हें या 112 पर कॉल करें। लाइव लोकेशन: {{url}}',
  sosOperator: 'Tipahi SOS: {{name}}, गाड़ी {{regNumber}}। ऐप में Operator खोलें। लाइव लोकेशन: {{url}}',
  ownText: 'SOS। मुझे Tipahi राइड ({{regNumber}}) में मदद चाहिए। मुझे या 112 पर कॉल करें।',
  ownTextWithPosition:
    'SOS। मुझे Tipahi राइड ({{regNumber}}) में मदद चाहिए। मुझे या 112 पर कॉल करें। {{time}} पर मेरी लोकेशन: {{url}}',
};
