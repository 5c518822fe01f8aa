-- Run once as a PostgreSQL superuser. The password is for a developer's machine only.

-- CREATEDB lets the tests create their temporary databases.
CREATE ROLE kerblight LOGIN CREATEDB PASSWORD 'kerblight';

-- Only a superuser can enable PostGIS, so the role's databases inherit it from a template.
CREATE DATABASE template_postgis IS_TEMPLATE true ENCODING 'UTF8' TEMPLATE template0;
\connect template_postgis
CREATE EXTENSION IF NOT EXISTS postgis;
\connect postgres

CREATE DATABASE kerblight OWNER kerblight TEMPLATE template_postgis;
