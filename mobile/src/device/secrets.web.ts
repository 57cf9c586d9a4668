import type * as phone from './secrets';

export const secrets: typeof phone.secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};

/** Each tab remembers whose it is, so that two tabs can hold two people. A new tab opens as the last one. */
export const currentPerson: typeof phone.currentPerson = {
  get: async () => sessionStorage.getItem('person') ?? localStorage.getItem('person'),
  set: async (userId) => {
    sessionStorage.setItem('person', userId);
    localStorage.setItem('person', userId);
  },
  clear: async () => {
    if (localStorage.getItem('person') === sessionStorage.getItem('person'))
      localStorage.removeItem('person');
    // Left empty, not removed: a tab that signed out must not reopen as the person in another tab.
    sessionStorage.setItem('person', '');
  },
};
