export const DEMO_LOGIN = {
  email: 'jordan@rivera.example',
  coParentEmail: 'sam@rivera.example',
  parentPin: '2580',
  kidPin: '1379',
};
